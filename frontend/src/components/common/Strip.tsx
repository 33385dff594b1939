import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface StripProps {
  icon: IconName;
  tone: Tone;
  /** Solid, and read aloud at once. */
  urgent?: boolean;
  /** One line above the text. */
  heading?: string;
  text: string;
  lines?: number;
  action?: { label: string; onPress: () => void };
  onOpen?: () => void;
  onDismiss?: () => void;
}

/** A full-width band for something that lasts. It takes its own room, so it covers nothing. */
export function Strip(props: StripProps & { topInset: number }): ReactElement {
  const { icon, tone, urgent, heading, text, lines, action, onOpen, onDismiss, topInset } = props;
  const colors = useColors()[tone];
  const color = urgent ? colors.onSolid : colors.text;
  const words = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.fill}>
        {heading && (
          <AppText variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {heading}
          </AppText>
        )}
        <AppText variant={urgent ? 'label' : 'small'} color={color} numberOfLines={lines} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      </View>
      {onOpen && <Icon name="chevron-right" color={color} />}
    </>
  );
  return (
    <Row
      role={urgent ? 'alert' : 'status'}
      aria-live={urgent ? 'assertive' : 'polite'}
      style={{ gap: 0, backgroundColor: urgent ? colors.solid : colors.tint, paddingTop: topInset }}
    >
      {onOpen ? (
        <Touchable onPress={() => onOpen()} style={[styles.words, styles.target]}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={[styles.end, styles.target]}>
          <AppText variant="caption" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={() => onDismiss()} style={[styles.end, styles.target]}>
          <Icon name="close" size={20} color={color} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  target: { minHeight: TOUCH_TARGET },
  end: { justifyContent: 'center', paddingHorizontal: space.lg },
});
