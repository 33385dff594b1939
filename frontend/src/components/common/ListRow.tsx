import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  detailLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

function Content({ title, detail, detailLines, icon, tone, trailing }: Props): ReactElement {
  return (
    <>
      {icon && <IconDisc name={icon} size={40} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail && (
          <AppText variant="small" tone="muted" numberOfLines={detailLines}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
}

export function ListRow({ onPress, ...content }: Props): ReactElement {
  if (!onPress)
    return (
      <View style={styles.row}>
        <Content {...content} />
      </View>
    );
  return (
    <Touchable once onPress={() => onPress()} style={styles.row}>
      <Content trailing={<Icon name="chevron-right" />} {...content} />
    </Touchable>
  );
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: Omit<Props, 'onPress' | 'trailing'> & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const colors = useColors();
  const toggle = (
    <Icon name={value ? 'toggle-on' : 'toggle-off'} size={48} color={value ? colors.brand.solid : colors.outline} />
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Content {...content} trailing={toggle} />
    </Touchable>
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" tone="muted" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
