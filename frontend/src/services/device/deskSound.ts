import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import chime from '../../../assets/chime.wav';
import siren from '../../../assets/siren.wav';
import { inForeground } from './foreground';
import type { DeskSound } from './types';

const CHIME_MS = 1500;

function play(source: number, loop: boolean): () => void {
  // Staff on duty must hear these even with the ring switch off.
  inBackground(setAudioModeAsync({ playsInSilentMode: true }));
  const player = createAudioPlayer(source);
  player.loop = loop;
  const start = (): void => {
    try {
      player.play();
    } catch (error) {
      // iOS can refuse an app in the background, where the notification has its own sound.
      console.warn(error);
    }
  };
  start();
  const stopWaiting = inForeground.subscribe((visible) => visible && loop && start());
  return () => {
    stopWaiting();
    player.pause();
    player.release();
  };
}

export const deskSound: DeskSound = {
  blocked: createStore(() => false),
  chime: () => void setTimeout(play(chime, false), CHIME_MS),
  siren: () => {
    const stop = play(siren, true);
    Vibration.vibrate([0, 600, 400], true);
    return () => {
      stop();
      Vibration.cancel();
    };
  },
};
