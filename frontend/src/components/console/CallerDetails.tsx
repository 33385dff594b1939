import type { ReactElement, ReactNode } from 'react';
import { dial } from '@/services/device/systemLinks';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Row } from '../common/Layout';

interface Props {
  phone: string | null | undefined;
  note: string | null | undefined;
  /** Stands beside the call button. */
  children?: ReactNode;
}

/** The note comes first, since it may say not to call. */
export function CallerDetails({ phone, note, children }: Props): ReactElement {
  return (
    <>
      {note && <Callout tone="caution" icon="contact-emergency" text={`Responders should know: ${note}`} />}
      {(phone || children) && (
        <Row wrap>
          {phone && (
            <Button label={`Call ${phone}`} icon="call" size="small" variant="outlined" onPress={() => dial(phone)} />
          )}
          {children}
        </Row>
      )}
    </>
  );
}
