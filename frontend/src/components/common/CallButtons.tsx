import type { Organization } from '@campus/domain/schemas/organization';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dial } from '@/services/device/systemLinks';
import { space } from '@/theme';
import { Button } from './Button';
import { Row } from './Layout';

interface Props {
  org: Pick<Organization, 'securityPhone' | 'emergencyPhone'>;
  /** Calling has become the best thing to do. */
  urgent?: boolean;
}

/** Shows the numbers that the admin has set, if any. */
export function CallButtons({ org: { securityPhone, emergencyPhone }, urgent }: Props): ReactElement | null {
  if (!securityPhone && !emergencyPhone) return null;
  const look = { icon: 'call', size: 'small', variant: urgent ? 'filled' : 'outlined' } as const;
  return (
    <Row wrap style={styles.row}>
      {securityPhone && (
        <Button {...look} label="Call security" style={styles.button} onPress={() => dial(securityPhone)} />
      )}
      {emergencyPhone && (
        <Button
          {...look}
          label={`Call ${emergencyPhone}`}
          style={styles.button}
          tone="danger"
          onPress={() => dial(emergencyPhone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
