import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

/**
 * Whether a modal covers the screens. On Android one is a window of its own, which takes the focus.
 * iOS does not say, so there it is the system's banner that brings an emergency over a modal.
 */
export const modalOpen = createStore(() => false);

if (Platform.OS === 'android') {
  AppState.addEventListener('blur', () => modalOpen.setState(true));
  AppState.addEventListener('focus', () => modalOpen.setState(false));
}
