import { SECOND } from '@campus/domain/rules/time';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollView, View } from 'react-native';
import { space } from '@/theme';
import { inBackground } from '@/utils/inBackground';

const NEAR_END_PX = 48;
/** A message can also come into view with no scroll, as when a sheet above it closes. */
const LOOK_EVERY_MS = SECOND / 4;

interface Options {
  /** The other side's messages that are new to the user, oldest first. */
  newIds: readonly string[];
  /** Undefined until the messages have loaded. */
  entryCount: number | undefined;
  /** The user's own messages. One more takes the thread to its end, wherever it was. */
  ownCount: number;
  /** Whether the thread opens at its messages, and not at the report. */
  opensAtMessages: boolean;
  looking: boolean;
}

interface ThreadScroll {
  frame: RefObject<View | null>;
  scroller: RefObject<ScrollView | null>;
  /** Those of `newIds` that have not been on screen. */
  unseenIds: string[];
  /** Some of them are known to be out of view. */
  outOfView: boolean;
  refFor: (id: string) => (view: View | null) => void;
  onScroll: (event: { nativeEvent: NativeScrollEvent }) => void;
  onResize: () => void;
  showUnseen: () => void;
}

function edgesOf(view: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Follows new messages unless the user has scrolled up, never past one that is unseen, and notes which have been on screen. */
export function useThreadScroll({ newIds, entryCount, ownCount, opensAtMessages, looking }: Options): ThreadScroll {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const views = useRef(new Map<string, View | null>());
  const position = useRef({
    y: 0,
    following: true,
    atEnd: false,
    entryCount: undefined as number | undefined,
    ownCount,
  });
  const [seen, setSeen] = useState<ReadonlySet<string>>(new Set());
  const [missed, setMissed] = useState<readonly string[]>([]);
  const unseenIds = newIds.filter((id) => !seen.has(id));

  const look = useEffectEvent(async () => {
    if (!frame.current) return;
    const measured = unseenIds.flatMap((id) => {
      const view = views.current.get(id);
      return view ? [edgesOf(view).then(({ bottom }) => ({ id, bottom }))] : [];
    });
    const [window, messages] = await Promise.all([edgesOf(frame.current), Promise.all(measured)]);
    // A message counts once its last line is in view. Only its time stands below that.
    const inView = messages.filter(
      ({ bottom }) => bottom > window.top + space.huge && bottom - space.lg <= window.bottom,
    );
    if (inView.length > 0) setSeen((before) => new Set([...before, ...inView.map(({ id }) => id)]));
    const rest = messages.filter((message) => !inView.includes(message)).map(({ id }) => id);
    setMissed((before) => (before.join() === rest.join() ? before : rest));
  });

  const watching = looking && unseenIds.length > 0;
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(() => inBackground(look()), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [watching]);

  async function reveal(pageOn = false): Promise<void> {
    const first = views.current.get(unseenIds[0] ?? '');
    position.current.atEnd = !first;
    if (!first || !frame.current) return scroller.current?.scrollToEnd({ animated: false });
    const [window, message] = await Promise.all([edgesOf(frame.current), edgesOf(first)]);
    // A scroll view stops at its end, so a few short messages simply come into view.
    const toItsTop = message.top - window.top - space.md;
    // One that is taller than the view is read a page at a time.
    const begun = pageOn && toItsTop <= 1 && message.bottom > window.bottom;
    const distance = begun ? window.bottom - window.top - space.huge : toItsTop;
    scroller.current?.scrollTo({ y: position.current.y + distance, animated: false });
  }

  return {
    frame,
    scroller,
    unseenIds,
    outOfView: unseenIds.some((id) => missed.includes(id)),
    refFor: (id) => (view) => void (view ? views.current.set(id, view) : views.current.delete(id)),
    showUnseen: () => inBackground(reveal(true)),

    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const { y, following } = position.current;
      const atEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_PX;
      Object.assign(position.current, {
        y: contentOffset.y,
        atEnd,
        following: atEnd || (following && contentOffset.y >= y),
      });
    },

    onResize: () => {
      const at = position.current;
      const [opening, grown] = [at.entryCount === undefined, entryCount !== at.entryCount];
      const wrote = !opening && ownCount > at.ownCount;
      Object.assign(at, { entryCount, ownCount });
      // Someone who has yet to read the report is not pulled away from it.
      if (opening && !opensAtMessages) at.following = unseenIds.length === 0;
      else if (wrote) scroller.current?.scrollToEnd({ animated: false });
      else if (at.following && (grown || at.atEnd) && entryCount) inBackground(reveal());
    },
  };
}
