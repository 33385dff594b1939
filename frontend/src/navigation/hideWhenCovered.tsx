import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

function Coverable({ children }: { children: ReactElement }): ReactElement {
  return <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>{children}</View>;
}

/** In a browser, a covered screen would otherwise keep its controls within the keyboard's reach. */
export function hideWhenCovered({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <Coverable>{children}</Coverable> : children;
}
