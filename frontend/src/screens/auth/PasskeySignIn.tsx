import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { usePasskeySignIn } from '@/hooks/account/usePasskeys';
import { passkeysSupported } from '@/services/passkeys/passkeys';

export function PasskeySignIn(): ReactElement | null {
  const signIn = usePasskeySignIn();
  if (!passkeysSupported()) return null;
  return (
    <>
      <Button
        label="Use a passkey"
        icon="fingerprint"
        variant="outlined"
        busy={signIn.isPending}
        onPress={signIn.mutate}
      />
      <ErrorCallout error={signIn.error} />
    </>
  );
}
