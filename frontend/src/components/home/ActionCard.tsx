import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles, useColors, type Tone } from '@/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconDisc, type IconName } from '../common/Icon';

interface Props {
  icon: IconName;
  title: string;
  line: string;
  tone?: Tone;
  /** The screen's one main action. */
  main?: boolean;
  onPress: () => void;
}

export function ActionCard({ icon, title, line, tone, main, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { onSolid } = useColors().brand;
  const color = main ? onSolid : undefined;
  return (
    <Card raised onPress={onPress} style={[styles.card, main && styles.main]}>
      <IconDisc name={icon} tone={tone} size={main ? 64 : 48} />
      <View style={styles.words}>
        <AppText variant={main ? 'subtitle' : 'heading'} role={undefined} aria-level={undefined} color={color}>
          {title}
        </AppText>
        <AppText variant="small" tone="muted" color={color}>
          {line}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  main: { minHeight: 128, backgroundColor: colors.brand.solid, borderColor: colors.brand.solid },
  words: { flex: 1 },
}));
