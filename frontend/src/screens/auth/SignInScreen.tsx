import { codeRequest, verifyRequest } from '@campus/domain/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { InstallOffer } from '@/components/common/InstallOffer';
import { PrivacyLink } from '@/components/common/PrivacyLink';
import { Welcome } from '@/components/common/Welcome';
import { StrandedReports } from '@/components/outbox/StrandedReports';
import { useUnsentOnDevice } from '@/hooks/reports/useOutbox';
import { useServerConfig } from '@/hooks/server/useServerConfig';
import { useRequestCode, useVerifyCode } from '@/hooks/account/useSignIn';
import { PasskeySignIn } from './PasskeySignIn';

function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeRequest), defaultValues: { email } });
  const submit = (): void =>
    void handleSubmit((body) => request.mutate(body, { onSuccess: () => onSent(body.email) }))();
  return (
    <Card raised>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.edu"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <ErrorCallout error={request.error} />
      <Button label="Send code" size="large" busy={request.isPending} onPress={submit} />
      <PasskeySignIn />
    </Card>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const config = useServerConfig();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verifyRequest),
    defaultValues: { email, code: '' },
  });
  const submit = (): void => void handleSubmit((body) => verify.mutate(body))();
  return (
    <Card raised>
      {config?.mailEnabled === false && (
        <Callout text="This server sends no email. The code is printed in its terminal." />
      )}
      <FormField
        control={control}
        name="code"
        label="Six-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        error={verify.error?.message}
        onSubmitEditing={submit}
      />
      <Button label="Sign in" size="large" busy={verify.isPending} onPress={submit} />
      <ErrorCallout error={resend.error} />
      {resend.isSuccess && <Callout tone="safe" icon="check-circle" text="A new code is on its way." />}
      <Button label="Send a new code" variant="bare" busy={resend.isPending} onPress={() => resend.mutate({ email })} />
      <Button label="Use another email" variant="bare" tone="neutral" onPress={onBack} />
    </Card>
  );
}

export function SignInScreen(): ReactElement {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const unsent = useUnsentOnDevice();
  return (
    <Welcome
      icon="shield"
      title="Campus Safety"
      line={sent ? `Enter the code for ${email}.` : 'Reach campus security in seconds.'}
    >
      {!sent && <StrandedReports items={unsent} why="signedOut" />}
      {!sent && unsent.length === 0 && <InstallOffer />}
      {sent ? (
        <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
      ) : (
        <EmailStep email={email} onSent={(address) => setStep({ email: address, sent: true })} />
      )}
      <PrivacyLink />
    </Welcome>
  );
}
