import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';
import chime from '../../../assets/chime.wav';
import siren from '../../../assets/siren.wav';
import type { DeskSound } from './types';

const blocked = createStore(() => true);

function load(source: number, loop: boolean): HTMLAudioElement {
  return Object.assign(new Audio(), { preload: 'none', loop, src: Asset.fromModule(source).uri });
}

// These last as long as the page, since Safari grants playback to an element and not to the page.
const chimeAudio = load(chime, false);
const sirenAudio = load(siren, true);
let sirens = 0;
let unlocked = false;

function start(audio: HTMLAudioElement, muted: boolean): Promise<void> {
  // An element whose file failed to load, as when offline, never tries again by itself.
  if (audio.error) audio.load();
  audio.muted = muted;
  return audio.play();
}

function play(audio: HTMLAudioElement): void {
  start(audio, false).then(
    () => blocked.setState(false),
    (error: DOMException) => error.name === 'NotAllowedError' && blocked.setState(true),
  );
}

/** A moment's silent playing. Without it, Chrome holds back all sound in a hidden tab, and reports no error. */
function unlock(audio: HTMLAudioElement): void {
  if (!audio.paused && !audio.error) return;
  // If it is no longer muted, a real sound has begun meanwhile.
  start(audio, true).then(
    () => audio.muted && audio.pause(),
    () => (unlocked = false),
  );
}

function onGesture(): void {
  // Keys such as Escape and Shift do not count as gestures.
  if ((unlocked && !blocked.getState()) || navigator.userActivation?.isActive === false) return;
  unlocked = true;
  blocked.setState(false);
  unlock(chimeAudio);
  if (sirens > 0) play(sirenAudio);
  else unlock(sirenAudio);
}
for (const gesture of ['click', 'keydown']) window.addEventListener(gesture, onGesture, true);

export const deskSound: DeskSound = {
  blocked,
  chime: () => play(chimeAudio),
  siren: () => {
    sirens++;
    play(sirenAudio);
    return () => void (--sirens === 0 && sirenAudio.pause());
  },
};
