import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ConfirmSheet } from '@/components/common/Sheet';
import { EmptyState, Loaded } from '@/components/common/States';
import { useChangeContact, useContacts } from '@/hooks/checkin/useContacts';
import { useGoBack } from '@/hooks/device/useGoBack';
import type { Contact } from '@/services/checkin/contacts';
import { ContactEditor } from './ContactEditor';

function ContactCard({ contact }: { contact: Contact }): ReactElement {
  const [doing, setDoing] = useState<'edit' | 'remove' | null>(null);
  const change = useChangeContact();
  const { id, name, phone, email } = contact;
  const close = (): void => setDoing(null);
  if (doing === 'edit') return <ContactEditor contact={contact} onClose={close} />;
  return (
    <Card>
      <ListRow
        title={name}
        detail={[phone, email].filter(Boolean).join('\n')}
        trailing={
          <>
            <IconButton label={`Edit ${name}`} icon="edit" onPress={() => setDoing('edit')} />
            <IconButton label={`Remove ${name}`} icon="delete-outline" onPress={() => setDoing('remove')} />
          </>
        }
      />
      <ConfirmSheet
        visible={doing === 'remove'}
        title="Remove this contact?"
        text={`${name} will no longer be offered for check-ins.`}
        confirmLabel="Remove"
        busy={change.isPending}
        error={change.error}
        onConfirm={() => change.mutate({ remove: id })}
        onClose={close}
      />
    </Card>
  );
}

export function ContactsScreen(): ReactElement {
  const contacts = useContacts();
  const [adding, setAdding] = useState(false);
  return (
    <Screen title="Check-in contacts" subtitle="Kept on this device only" onBack={useGoBack()}>
      {adding ? (
        <ContactEditor onClose={() => setAdding(false)} />
      ) : (
        <Button label="Add a contact" icon="person-add" onPress={() => setAdding(true)} />
      )}
      <Loaded query={contacts}>
        {(list) =>
          list.length === 0 && !adding ? (
            <EmptyState
              icon="contacts"
              title="No contacts yet"
              hint="People you add are filled in when you check in by SMS or email."
            />
          ) : (
            list.map((contact) => <ContactCard key={contact.id} contact={contact} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
