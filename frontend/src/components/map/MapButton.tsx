import type { ComponentProps, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { IconButton } from '../common/Button';

type Props = Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'> & { style?: StyleProp<ViewStyle> };

/** A round button that floats over a map. */
export function MapButton({ style, ...button }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, style]}>
      <IconButton {...button} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignSelf: 'flex-start',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
