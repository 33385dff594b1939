import { profileRequest } from '@campus/domain/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';
import { useAccount, useChangeProfile } from '@/hooks/account/useAccount';

export function RenameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { displayName } = useAccount().user;
  const rename = useChangeProfile();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(profileRequest), defaultValues: { displayName } });
  const save = handleSubmit((body) => rename.mutate(body, { onSuccess: onClose }));
  return (
    <Sheet visible title="Change name" onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        hint="Staff see it on your reports and escorts."
        autoCapitalize="words"
        error={rename.error?.message}
        onSubmitEditing={() => void save()}
      />
      <Button label="Save" busy={rename.isPending} onPress={() => void save()} />
    </Sheet>
  );
}
