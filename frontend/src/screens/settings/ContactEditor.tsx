import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { useChangeContact } from '@/hooks/checkin/useContacts';
import { contactForm, type Contact } from '@/services/checkin/contacts';
import { newClientId } from '@/utils/ids';

/** Adds a contact, or changes the one that it is given. */
export function ContactEditor({ contact, onClose }: { contact?: Contact; onClose: () => void }): ReactElement {
  const change = useChangeContact();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(contactForm),
    defaultValues: { name: contact?.name ?? '', phone: contact?.phone ?? '', email: contact?.email ?? '' },
  });
  const save = handleSubmit((fields) =>
    change.mutate({ save: { ...fields, id: contact?.id ?? newClientId() } }, { onSuccess: onClose }),
  );
  return (
    <Card raised>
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
      <Button label="Cancel" variant="bare" tone="neutral" onPress={onClose} />
    </Card>
  );
}
