import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { CountPill } from './Badge';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  tone?: Tone;
  icon?: IconName;
  count?: number;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected,
  tone = 'brand',
  icon,
  count,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { solid, onSolid } = colors[tone];
  const ink = selected ? onSolid : colors.ink;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      once={role === 'button'}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.chip, selected && { backgroundColor: solid, borderColor: solid }]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <AppText variant="label" color={ink} style={styles.label}>
        {label}
      </AppText>
      <CountPill count={count} />
    </Touchable>
  );
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (Pick<ChipProps, 'label' | 'icon' | 'tone' | 'count'> & { value: Value })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls, instead of wrapping. */
  scrolls?: boolean;
}

export function Choices<Value>({ label, options, value, onChange, scrolls }: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role="radio"
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  line: { flexGrow: 0, flexShrink: 0 },
}));
