import { profileRequest } from '@campus/domain/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { Welcome } from '@/components/common/Welcome';
import { useChangeProfile } from '@/hooks/account/useAccount';

export function NameScreen(): ReactElement {
  const rename = useChangeProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileRequest),
    defaultValues: { displayName: '' },
  });
  const submit = (): void => void handleSubmit((body) => rename.mutate(body))();
  return (
    <Welcome icon="person" title="What is your name?" line="Staff see it on your reports and escorts.">
      <Card raised>
        <FormField
          control={control}
          name="displayName"
          label="Your name"
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          error={rename.error?.message}
          onSubmitEditing={submit}
        />
        <Button label="Continue" size="large" busy={rename.isPending} onPress={submit} />
      </Card>
    </Welcome>
  );
}
