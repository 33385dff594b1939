import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** Whether the app, or its browser tab, is on screen. */
export const inForeground = createStore(() => AppState.currentState !== 'background');

AppState.addEventListener('change', (state) => inForeground.setState(state !== 'background'));
