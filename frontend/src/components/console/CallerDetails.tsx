import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dial } from '@/services/device/systemLinks';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

interface Props {
  phone: string | null | undefined;
  note: string | null | undefined;
}

/** The note comes first, since it may say not to call. */
export function CallerDetails({ phone, note }: Props): ReactElement {
  return (
    <>
      {note && <Callout tone="caution" icon="accessible" text={`Responders should know: ${note}`} />}
      {phone && (
        <Button
          label={`Call ${phone}`}
          icon="call"
          size="small"
          variant="outlined"
          onPress={() => dial(phone)}
          style={styles.call}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ call: { alignSelf: 'flex-start' } });
