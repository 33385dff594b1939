import { LIMITS } from '@campus/domain/rules/limits';
import { callerDetails } from '@campus/domain/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { FormField } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';
import { useAccount, useChangeProfile } from '@/hooks/account/useAccount';

export function CallerDetailsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { phone, responderNote } = useAccount().user;
  const change = useChangeProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callerDetails),
    defaultValues: { phone: phone ?? '', responderNote: responderNote ?? '' },
  });
  const save = handleSubmit((body) => change.mutate(body, { onSuccess: onClose }));
  return (
    <Sheet visible title="For responders" onClose={onClose}>
      <AppText tone="muted">
        Both are optional. Security sees them on your reports and escort alarms, but never when you hide your name.
      </AppText>
      <FormField control={control} name="phone" label="Your phone number" inputMode="tel" autoComplete="tel" />
      <FormField
        control={control}
        name="responderNote"
        label="What responders should know"
        hint="Such as: deaf, please text; wheelchair; allergic to penicillin."
        limit={LIMITS.responderNote}
        multiline
      />
      <ErrorCallout error={change.error} />
      <Button label="Save" busy={change.isPending} onPress={() => void save()} />
    </Sheet>
  );
}
