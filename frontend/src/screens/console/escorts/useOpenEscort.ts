import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens an escort in the Console, or with no id, the list. */
export function useOpenEscort(): (id?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (id) => navigation.navigate('Tabs', { screen: 'Console', params: { section: 'escorts', id } }, { pop: true }),
    [navigation],
  );
}
