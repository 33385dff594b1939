import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';
import chime from '../../../assets/chime.wav';
import siren from '../../../assets/siren.wav';
import type { DeskSound } from './types';

// Older browsers cannot say beforehand, and find out at the first sound.
const blocked = createStore(() => navigator.userActivation?.hasBeenActive === false);
for (const gesture of ['click', 'keydown']) window.addEventListener(gesture, () => blocked.setState(false), true);

function play(audio: HTMLAudioElement): void {
  audio.play().catch((error: DOMException) => error.name === 'NotAllowedError' && blocked.setState(true));
}

const load = (source: number): HTMLAudioElement => new Audio(Asset.fromModule(source).uri);

export const deskSound: DeskSound = {
  blocked,
  chime: () => play(load(chime)),
  siren: () => {
    const audio = load(siren);
    audio.loop = true;
    play(audio);
    const stopWaiting = blocked.subscribe((stillBlocked) => !stillBlocked && play(audio));
    return () => {
      stopWaiting();
      audio.pause();
    };
  },
};
