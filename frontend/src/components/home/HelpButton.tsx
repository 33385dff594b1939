import { HELP_TEXT } from '@campus/domain/rules/suggestedCategories';
import { SECOND } from '@campus/domain/rules/time';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, View, type GestureResponderEvent } from 'react-native';
import { feel } from '@/services/device/haptics';
import { radius, space, themedStyles } from '@/theme';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const HOLD_MS = SECOND;
const HINT_MS = 4 * SECOND;
/** A shaking thumb stays within this, and a swipe does not. Pressable's own long press gives up at 10. */
const DRIFT = 32;

interface Props {
  onHoldChange: (holding: boolean) => void;
  onHeld: () => void;
  /** For whoever cannot hold: a keyboard, a screen reader, or someone who taps again after being told to hold. */
  onAsk: () => void;
}

/** A browser gives a key no position. */
function pointOf({ nativeEvent }: GestureResponderEvent): { x: number; y: number } | undefined {
  const { pageX: x, pageY: y } = nativeEvent as { pageX?: number; pageY?: number };
  return x === undefined || y === undefined ? undefined : { x, y };
}

export function HelpButton({ onHoldChange, onHeld, onAsk }: Props): ReactElement {
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(0));
  const [holding, setHolding] = useState(false);
  const [hinting, setHinting] = useState(false);
  const press = useRef<{ x: number; y: number; spent?: boolean }>(undefined);

  function hold(next: boolean): void {
    setHolding(next);
    onHoldChange(next);
  }

  /** Ends the hold before the thumb lifts, which is then no tap. */
  function spend(): void {
    if (press.current) press.current.spent = true;
    hold(false);
  }

  const complete = useEffectEvent(() => {
    spend();
    setHinting(false);
    feel('done');
    onHeld();
  });

  useEffect(() => {
    if (!holding) return;
    feel('holding');
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(progress, { toValue: 1, duration: HOLD_MS, easing: Easing.linear, useNativeDriver }).start();
    const timer = setTimeout(() => complete(), HOLD_MS);
    return () => {
      clearTimeout(timer);
      progress.setValue(0);
    };
  }, [holding, progress]);

  useEffect(() => {
    const timer = hinting ? setTimeout(() => setHinting(false), HINT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hinting]);

  function onPressIn(event: GestureResponderEvent): void {
    press.current = pointOf(event);
    if (press.current) hold(true);
  }

  function onPressMove(event: GestureResponderEvent): void {
    const [from, to] = [press.current, pointOf(event)];
    if (from && to && !from.spent && Math.hypot(to.x - from.x, to.y - from.y) > DRIFT) spend();
  }

  function onPress(event: GestureResponderEvent): void {
    // A browser reports a key, and most screen readers' activation, as a click with no count.
    const pointless = (event.nativeEvent as { detail?: number }).detail === 0;
    if (!pointless && press.current?.spent) return;
    if (pointless || hinting) onAsk();
    else setHinting(true);
  }

  return (
    <Touchable
      once
      {...{ onPressIn, onPressMove, onPress }}
      onPressOut={() => hold(false)}
      // With a handler here, a phone's browser opens no context menu.
      onLongPress={() => undefined}
      delayLongPress={HOLD_MS}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onAsk}
      style={styles.button}
    >
      <Animated.View testID="hold-progress" style={[styles.progress, { transform: [{ scaleX: progress }] }]} />
      <IconDisc name="sos" tone="danger" size={48} solid />
      <View style={styles.words}>
        <AppText variant="heading" tone="danger">
          {HELP_TEXT}
        </AppText>
        <AppText variant={hinting ? 'label' : 'small'} tone="danger" aria-live="polite">
          {hinting ? 'Not sent. Hold for a second.' : 'Hold to alert security.'}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.danger.solid,
    backgroundColor: colors.card,
    overflow: 'hidden',
    userSelect: 'none',
  },
  progress: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    borderBottomWidth: 6,
    borderColor: colors.danger.solid,
    backgroundColor: `${colors.danger.solid}40`,
  },
  words: { flex: 1 },
}));
