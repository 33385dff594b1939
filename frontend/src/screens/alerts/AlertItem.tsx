import { isExpired } from '@campus/domain/rules/alertLife';
import type { Alert } from '@campus/domain/schemas/alert';
import { useState, type ReactElement } from 'react';
import { AlertCard } from '@/components/alerts/AlertCard';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/Sheet';
import { useEndAlert } from '@/hooks/alerts/useAlerts';
import { useShowing } from '@/hooks/notices/useNotices';
import { useAlertSource } from './useAlertSource';

function EndNow({ alert }: { alert: Alert }): ReactElement {
  const [asking, setAsking] = useState(false);
  const end = useEndAlert();
  const close = (): void => {
    setAsking(false);
    end.reset();
  };
  return (
    <>
      <Button label="End now" variant="outlined" tone="danger" size="small" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title="End this alert?"
        text={`“${alert.title}” leaves everyone’s Home screen and turns grey. Nobody is notified, so send a new alert if people need a correction or an all-clear.`}
        confirmLabel="End alert"
        busy={end.isPending}
        error={end.error}
        onConfirm={() => end.mutate(alert.id, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}

export function AlertItem({ alert, now, inView }: { alert: Alert; now: number; inView?: boolean }): ReactElement {
  useShowing(inView ? `/alerts/${alert.id}` : undefined);
  const { orgName, canEnd } = useAlertSource()(alert);
  return (
    <AlertCard alert={alert} now={now} orgName={orgName}>
      {canEnd && !isExpired(alert, now) && <EndNow alert={alert} />}
    </AlertCard>
  );
}
