import type { Organization } from '@campus/domain/schemas/organization';
import type { ReactElement } from 'react';
import { CallButtons } from '../common/CallButtons';
import { Callout } from '../common/Callout';

const NEWS = { undelivered: 'Your report has not reached security.', unseen: 'Nobody has opened your report yet.' };

export function CallAdvice({ why, org }: { why: keyof typeof NEWS; org: Organization }): ReactElement {
  return (
    <Callout tone="danger" icon="warning" text={`${NEWS[why]} If it is urgent, call.`}>
      <CallButtons org={org} urgent />
    </Callout>
  );
}
