import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';
import chime from '../../../assets/chime.wav';
import siren from '../../../assets/siren.wav';
import type { DeskSound } from './types';

const SILENCE_CHECK_MS = 1500;

const blocked = createStore(() => true);

function load(source: number, loop: boolean): HTMLAudioElement {
  return Object.assign(new Audio(), { preload: 'none', loop, src: Asset.fromModule(source).uri });
}

// These last as long as the page, since Safari grants playback to an element and not to the page.
const chimeAudio = load(chime, false);
const sirenAudio = load(siren, true);
let sirens = 0;
let sirenWatch: ReturnType<typeof setInterval> | undefined;
let sirenMoved = false;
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

/** Starts the siren afresh if it has fallen silent, as WebKit's can where it loops. It waits for one that is still loading. */
function keepSounding(): void {
  const loaded = sirenAudio.readyState > 0 || sirenAudio.error !== null;
  if (!sirenMoved && loaded) {
    sirenAudio.load();
    play(sirenAudio);
  }
  sirenMoved = false;
}
sirenAudio.addEventListener('timeupdate', () => (sirenMoved ||= sirenAudio.currentTime > 0));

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
    if (sirens++ === 0) sirenWatch = setInterval(keepSounding, SILENCE_CHECK_MS);
    play(sirenAudio);
    return () => {
      if (--sirens > 0) return;
      clearInterval(sirenWatch);
      sirenAudio.pause();
    };
  },
};
