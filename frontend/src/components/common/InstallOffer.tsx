import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { inIosTab } from '@/services/device/browser';
import { installPrompt } from '@/services/device/install';
import { HOME_SCREEN_STEPS } from '@/services/device/settingsAdvice';
import { Callout } from './Callout';

/** Android's install prompt, while the browser offers it. */
export function InstallPrompt(): ReactElement | null {
  const { open } = useStore(installPrompt);
  return (
    open && (
      <Callout
        icon="add-to-home-screen"
        text="Keep this app one tap away."
        action={{ label: 'Install', onPress: open }}
      />
    )
  );
}

/** Comes before sign-in, since an iPhone's Home Screen app shares no storage with the tab. */
export function InstallOffer(): ReactElement {
  if (!inIosTab) return <InstallPrompt />;
  return (
    <Callout
      icon="ios-share"
      text={`To get notifications and stay signed in, first ${HOME_SCREEN_STEPS}, and sign in from the new icon.`}
    />
  );
}
