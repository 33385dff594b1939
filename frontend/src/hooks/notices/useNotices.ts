import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { dismissNotice, isLasting, linksOnScreen, markOnScreen, shownNotices } from '@/services/notifications/inApp';
import type { Notice } from '@/services/notifications/types';
import { useIsInView } from '../device/useInView';

/** Oldest first, without those whose subject is on screen. */
export function useWaitingNotices(): Notice[] {
  const onScreen = useStore(linksOnScreen);
  return useStore(shownNotices).filter(({ link }) => !onScreen.includes(link));
}

/** Says that this screen shows what `link` leads to. After a mere `summary`, a lasting notice goes on to other screens. */
export function useShowing(link: string | undefined, how: 'whole' | 'summary' = 'whole'): void {
  const shown = useIsFocused() ? link : undefined;
  const inView = useIsInView();
  const notices = useStore(shownNotices);

  useLayoutEffect(() => (shown ? markOnScreen(shown) : undefined), [shown]);
  useEffect(() => {
    if (!inView) return;
    for (const notice of notices)
      if (notice.link === shown && (how === 'whole' || !isLasting(notice))) dismissNotice(notice.id);
  }, [notices, shown, how, inView]);
}
