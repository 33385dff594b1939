import type { Passkey } from '@campus/domain/schemas/account';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/common/Button';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ConfirmSheet } from '@/components/common/Sheet';
import { EmptyState, Loaded } from '@/components/common/States';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '@/hooks/account/usePasskeys';
import { passkeysSupported } from '@/services/passkeys/passkeys';
import { formatTime } from '@/utils/format';

function PasskeyCard({ passkey: { id, createdAt, lastUsedAt } }: { passkey: Passkey }): ReactElement {
  const remove = useRemovePasskey();
  const [asking, setAsking] = useState(false);
  const added = formatTime(createdAt);
  return (
    <Card>
      <ListRow
        icon="fingerprint"
        title={`Added ${added}`}
        detail={lastUsedAt ? `Last used ${formatTime(lastUsedAt)}` : 'Not used yet'}
        trailing={
          <IconButton
            label={`Remove the passkey added ${added}`}
            icon="delete-outline"
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        visible={asking}
        title="Remove this passkey?"
        text="It will no longer sign you in. A code by email always works."
        confirmLabel="Remove"
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(id)}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

export function PasskeysScreen(): ReactElement {
  const passkeys = usePasskeys();
  const add = useAddPasskey();
  const footer = passkeysSupported() ? (
    <>
      <ErrorCallout error={add.error} />
      <Button label="Add a passkey" icon="add" size="large" busy={add.isPending} onPress={add.mutate} />
    </>
  ) : (
    <Callout tone="neutral" text="Passkeys cannot be made on this device, or over a connection without HTTPS." />
  );
  return (
    <Screen title="Passkeys" onBack={useGoBack()} footer={footer}>
      <Loaded query={passkeys}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="fingerprint"
              title="No passkeys yet"
              hint="Add one to sign in with your fingerprint, face or screen lock instead of a code."
            />
          ) : (
            list.map((passkey) => <PasskeyCard key={passkey.id} passkey={passkey} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
