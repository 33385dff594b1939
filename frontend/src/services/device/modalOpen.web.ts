import { createStore } from 'zustand/vanilla';

export const modalOpen = createStore(() => false);

// react-native-web gives each modal a child of the body.
new MutationObserver(() => modalOpen.setState(document.querySelector('[aria-modal]') !== null)).observe(document.body, {
  childList: true,
});
