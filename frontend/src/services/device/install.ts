import { createStore } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { browser } from './browser';

/** Holds the way to open Android's own install prompt, while the browser offers one. */
export const installPrompt = createStore<{ open: (() => void) | null }>(() => ({ open: null }));

const withdraw = (): void => installPrompt.setState({ open: null });

if (browser?.system === 'android') {
  window.addEventListener('appinstalled', withdraw);
  window.addEventListener('beforeinstallprompt', (event) => {
    // The browser's own bar would come up over Send.
    event.preventDefault();
    installPrompt.setState({
      open: () => {
        inBackground((event as Event & { prompt: () => Promise<unknown> }).prompt());
        withdraw();
      },
    });
  });
}
