import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

interface Props {
  /** The scroll view that this is a direct child of. */
  within: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Scrolls just far enough to show its children when they first appear, and not at all if they fit. */
export function BroughtIntoView({ within, children }: Props): ReactElement {
  const view = useRef<View>(null);
  const done = useRef(false);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (done.current) return;
    done.current = true;
    within.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, room) =>
      view.current?.measureInWindow((_x, y) => {
        if (y + layout.height > top + room)
          within.current?.scrollTo({ y: layout.y - Math.max(0, room - layout.height - 4) });
      }),
    );
  }

  return (
    <View ref={view} onLayout={onLayout}>
      {children}
    </View>
  );
}
