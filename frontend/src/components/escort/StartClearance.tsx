import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../common/Layout';

/**
 * Ends a footer with words where the battery warning has Start escort. So on the screens before and after it,
 * no button shares that place, and a second tap finds nothing however late it comes.
 */
export function StartClearance({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" style={styles.clearance}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ clearance: { minHeight: 56, justifyContent: 'center' } });
