import { DAY } from '@campus/domain/rules/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { DraftNote } from '@/components/drafts/DraftNote';
import { useChangeContact } from '@/hooks/checkin/useContacts';
import { useDraftForm } from '@/hooks/drafts/useDraftForm';
import { contactForm, type Contact } from '@/services/checkin/contacts';
import { newClientId } from '@/utils/ids';

/** Adds a contact, or changes the one that it is given. */
export function ContactEditor({ contact, onClose }: { contact?: Contact; onClose: () => void }): ReactElement {
  const change = useChangeContact();
  const { form, leftAt, discard } = useDraftForm({
    key: `contact/${contact?.id ?? 'new'}`,
    keepMs: DAY,
    resolver: zodResolver(contactForm),
    saved: { name: contact?.name ?? '', phone: contact?.phone ?? '', email: contact?.email ?? '' },
  });
  const { control, handleSubmit } = form;
  // Made once, so that saving again after a failure adds no second contact.
  const [id] = useState(() => contact?.id ?? newClientId());
  const close = (): void => {
    discard();
    onClose();
  };
  const save = handleSubmit((fields) => change.mutate({ save: { ...fields, id } }, { onSuccess: close }));
  return (
    <Card raised>
      <DraftNote leftAt={leftAt} onDiscard={discard} />
      <FormField control={control} name="name" label="Name" autoFocus autoCapitalize="words" autoComplete="off" />
      <FormField control={control} name="phone" label="Phone" inputMode="tel" autoComplete="off" hint="For SMS" />
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => void save()}
      />
      <ErrorCallout error={change.error} />
      <Button label="Save contact" busy={change.isPending} onPress={() => void save()} />
      <Button label="Cancel" variant="bare" tone="neutral" onPress={close} />
    </Card>
  );
}
