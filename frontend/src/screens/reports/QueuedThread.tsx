import { isUndeliveredTooLong } from '@campus/domain/rules/delivery';
import { SECOND } from '@campus/domain/rules/time';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Screen } from '@/components/common/Screen';
import { ConfirmSheet } from '@/components/common/Sheet';
import { CallAdvice } from '@/components/outbox/CallAdvice';
import { DeliverySteps } from '@/components/outbox/DeliverySteps';
import { QueuedCard } from '@/components/outbox/QueuedCard';
import { StrandedReports } from '@/components/outbox/StrandedReports';
import { useAccount } from '@/hooks/account/useAccount';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useDeviceNow } from '@/hooks/device/useNow';
import { useCampusLabel, useOrgs } from '@/hooks/organizations/useOrgs';
import { useOutbox, useStrandedReports, useUnsavedAmong } from '@/hooks/reports/useOutbox';
import { draftFrom, draftsOf } from '@/services/drafts/draft';
import { refusalOf, UNTRIED, type QueuedReport } from '@/services/outbox/item';
import { goOnUnsaved } from '@/services/storage/failures';
import { connection } from '@/services/websocket/realtime';
import { inBackground } from '@/utils/inBackground';
import { QueuedPhotos } from './QueuedPhotos';
import { UnsavedWarning } from './UnsavedWarning';

function WaysOut({ item, code }: { item: QueuedReport; code: string }): ReactElement {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const userId = useAccount().user.id;
  const retry = (change: Partial<QueuedReport>): void =>
    inBackground(outbox.change(item.clientId, (current) => ({ ...current, ...UNTRIED, ...change })));
  const edit = useMutation({
    mutationFn: async () => {
      const draft = draftFrom(item);
      await draftsOf(userId).set(draft.id, draft).catch(goOnUnsaved);
      navigation.dispatch(StackActions.replace('ReportForm', { draft: draft.id }));
      await outbox.release(item.clientId);
    },
  });

  return (
    <>
      <ErrorCallout error={edit.error} />
      {code === 'anonymous_off' ? (
        <Button label="Send with my name" onPress={() => retry({ anonymous: false })} />
      ) : (
        item.refusal && <Button label="Try again" onPress={() => retry({})} />
      )}
      <Button label="Edit report" variant="outlined" busy={edit.isPending} onPress={() => edit.mutate()} />
    </>
  );
}

/** The thread of a report that is still only on this device, or whose campus its writer has left. */
export function QueuedThread({ item }: { item: QueuedReport }): ReactElement {
  const outbox = useOutbox();
  const goBack = useGoBack();
  const now = useDeviceNow(SECOND);
  const offline = useStore(connection) === 'offline';
  const org = useOrgs().data?.find(({ id }) => id === item.orgId);
  const campus = useCampusLabel(item);
  const [discarding, setDiscarding] = useState(false);
  const refusal = refusalOf(item);
  const saved = useUnsavedAmong([item]).length === 0;
  const stranded = useStrandedReports().filter(({ clientId }) => clientId === item.clientId);

  return (
    <Screen
      title="Your report"
      onBack={goBack}
      actions={<IconButton label="Discard report" icon="delete-outline" onPress={() => setDiscarding(true)} />}
      footer={
        refusal ? (
          <WaysOut item={item} code={refusal.code} />
        ) : (
          <Button label="Send now" icon="send" variant="outlined" onPress={() => inBackground(outbox.sendNow())} />
        )
      }
    >
      {!item.delivered && <DeliverySteps saved={saved} />}
      <UnsavedWarning items={[item]} />
      <StrandedReports items={stranded} why="leftCampus" />
      {refusal && stranded.length === 0 && <Callout tone="danger" icon="error-outline" text={refusal.message} />}
      {org &&
        (isUndeliveredTooLong(item, now) ? (
          <CallAdvice why="undelivered" org={org} />
        ) : (
          item.urgent && <CallButtons org={org} urgent />
        ))}
      <QueuedCard item={item} campus={campus} offline={offline} now={now}>
        <QueuedPhotos item={item} />
      </QueuedCard>
      <ConfirmSheet
        visible={discarding}
        title="Discard this report?"
        text="It will be removed from this phone, with its photos. If it got through unconfirmed, it will still show in My Reports."
        confirmLabel="Discard"
        onClose={() => setDiscarding(false)}
        onConfirm={() => {
          goBack();
          inBackground(outbox.discard(item.clientId));
        }}
      />
    </Screen>
  );
}
