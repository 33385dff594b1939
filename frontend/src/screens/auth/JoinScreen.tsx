import { joinRequest, newOrganization } from '@campus/domain/schemas/organization';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { Welcome } from '@/components/common/Welcome';
import { StrandedReports } from '@/components/outbox/StrandedReports';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useJoinOrCreateOrg } from '@/hooks/organizations/useOrgs';
import { useStrandedReports } from '@/hooks/reports/useOutbox';
import { endSession } from '@/services/session/endSession';
import { inBackground } from '@/utils/inBackground';

function JoinOrCreate({ onDone }: { onDone?: () => void }): ReactElement {
  const [creating, setCreating] = useState(false);
  const joining = useJoinOrCreateOrg();
  const join = useForm({ resolver: zodResolver(joinRequest), defaultValues: { joinCode: '' } });
  const create = useForm({ resolver: zodResolver(newOrganization), defaultValues: { name: '' } });
  const send = (body: Parameters<typeof joining.mutate>[0]): void =>
    joining.mutate(body, { onSuccess: () => onDone?.() });
  const submit = (): void => void (creating ? create.handleSubmit(send) : join.handleSubmit(send))();
  const shared = { error: joining.error?.message, onSubmitEditing: submit };

  return (
    <Card raised>
      {creating ? (
        <FormField
          key="name"
          control={create.control}
          name="name"
          label="Organization name"
          hint="You will be its admin."
          autoFocus
          {...shared}
        />
      ) : (
        <FormField
          key="code"
          control={join.control}
          name="joinCode"
          label="Join code"
          hint="Eight characters, from your campus."
          autoCapitalize="characters"
          autoCorrect={false}
          {...shared}
        />
      )}
      <Button label={creating ? 'Create' : 'Join'} size="large" busy={joining.isPending} onPress={submit} />
      <Button
        label={creating ? 'I have a join code' : 'Create an organization'}
        variant="bare"
        onPress={() => {
          joining.reset();
          setCreating(!creating);
        }}
      />
    </Card>
  );
}

export function JoinScreen(): ReactElement {
  return (
    <Welcome
      icon="apartment"
      title="Join your campus"
      line="Your reports go to its security desk, and its alerts come to you."
    >
      <StrandedReports items={useStrandedReports()} why="leftCampus" />
      <JoinOrCreate />
      <Button
        label="Sign out"
        variant="bare"
        tone="neutral"
        onPress={() => inBackground(endSession({ erase: false }))}
      />
    </Welcome>
  );
}

export function JoinAnotherScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen title="Join another organization" onBack={goBack}>
      <JoinOrCreate onDone={goBack} />
    </Screen>
  );
}
