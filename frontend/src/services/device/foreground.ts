import { AppState } from 'react-native';
import { createWatched } from '@/utils/signal';

/** Whether the app, or its browser tab, is on screen. */
export const inForeground = createWatched(AppState.currentState !== 'background');

AppState.addEventListener('change', (state) => inForeground.set(state !== 'background'));
