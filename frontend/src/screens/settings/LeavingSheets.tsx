import { DELETED_USER_NAME } from '@campus/domain/rules/access';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Callout } from '@/components/common/Callout';
import { SwitchRow } from '@/components/common/ListRow';
import { ConfirmSheet } from '@/components/common/Sheet';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useUnsentReports } from '@/hooks/reports/useOutbox';
import { endSession } from '@/services/session/endSession';
import { countOf } from '@/utils/format';

interface Props {
  onClose: () => void;
}

function UnsentWarning({ erased }: { erased: boolean }): ReactElement | null {
  const { length } = useUnsentReports();
  if (length === 0) return null;
  const fate = erased
    ? 'What is unsent will be erased, and staff will never get it.'
    : 'What is unsent stays on this device, and goes out when you next sign in here.';
  return (
    <Callout
      tone={erased ? 'danger' : 'caution'}
      icon="schedule-send"
      text={`You have ${countOf(length, 'unsent report')}. ${fate}`}
    />
  );
}

export function EndEscortFirst({ onClose }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ConfirmSheet
      visible
      title="End your escort first"
      text="Security is following your walk. If you left now, they would lose your position and raise an alarm."
      confirmLabel="Go to the escort"
      tone="brand"
      onClose={onClose}
      onConfirm={() => {
        onClose();
        navigation.navigate('Escort');
      }}
    />
  );
}

export function SignOutSheet({ onClose }: Props): ReactElement {
  const [erase, setErase] = useState(false);
  const signOut = useMutation({ mutationFn: endSession });
  return (
    <ConfirmSheet
      visible
      title="Sign out?"
      text="This device will stop getting alerts. Whoever signs in next sees nothing of yours."
      confirmLabel={erase ? 'Erase and sign out' : 'Sign out'}
      tone={erase ? 'danger' : 'brand'}
      busy={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate({ erase })}
      onClose={onClose}
    >
      <UnsentWarning erased={erase} />
      <SwitchRow
        title="Also erase"
        detail="Unsent reports, drafts, contacts and check-in history on this device"
        value={erase}
        onChange={setErase}
      />
    </ConfirmSheet>
  );
}

export function DeleteAccountSheet({ onClose }: Props): ReactElement {
  const deletion = useDeleteAccount();
  return (
    <ConfirmSheet
      visible
      title="Delete your account?"
      text={`This removes your memberships, your escort trails, your reports that staff have not yet acknowledged, and everything of yours on this device. Your other reports stay, under the name “${DELETED_USER_NAME}”. It cannot be undone.`}
      confirmLabel="Delete my account"
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <UnsentWarning erased />
    </ConfirmSheet>
  );
}
