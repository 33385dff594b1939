import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CountPill } from '@/components/common/Badge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { TabParams } from '@/config/screens';
import { space, themedStyles, useColors, useIsDeskSize } from '@/theme';

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'shield',
  MyReports: 'forum',
  Alerts: 'campaign',
  Console: 'support-agent',
  Settings: 'settings',
};

/** Our own, because the stock bar reads its icons aloud and has no narrow side rail. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const rail = useIsDeskSize();
  return (
    <View role="navigation" style={[rail ? styles.rail : styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={rail ? { paddingTop: insets.top + space.md } : styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { title = name, tabBarBadge } = descriptors[key]?.options ?? {};
          const selected = index === state.index;
          const color = selected ? colors.brand.text : colors.muted;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={tabBarBadge ? `${title}, ${tabBarBadge} waiting` : title}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={[styles.tab, rail && styles.railTab]}
            >
              <Icon name={ICONS[name as keyof TabParams]} color={color} />
              <AppText variant="caption" color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
                {title}
              </AppText>
              <View style={styles.badge}>
                <CountPill count={Number(tabBarBadge ?? 0)} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  rail: { width: 96, borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
  railTab: { minHeight: 72 },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 4, flexDirection: 'row', width: 60 },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
}));
