import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...rest }: Props): ReactElement {
  return <View style={[{ gap: space[gap] }, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
