import { HEADLINES } from '@campus/domain/rules/checkInMessage';
import { useState, type ReactElement } from 'react';
import { describeOutcome } from '@/components/checkin/channels';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow, SectionLabel } from '@/components/common/ListRow';
import { ConfirmSheet } from '@/components/common/Sheet';
import { Loaded } from '@/components/common/States';
import { formatPoint } from '@/components/map/formatPoint';
import { useCheckInHistory, useClearCheckIns } from '@/hooks/checkin/useCheckIns';
import type { CheckIn } from '@/services/checkin/history';
import { formatTime } from '@/utils/format';

function detailOf({ outcome, channel, sentAt, note, lat, lon }: CheckIn): string {
  const place = lat === null || lon === null ? 'Location unavailable' : formatPoint({ lat, lon });
  return [`${describeOutcome(outcome, channel)} · ${formatTime(sentAt)}`, note, place].filter(Boolean).join('\n');
}

export function CheckInHistory(): ReactElement {
  const history = useCheckInHistory();
  const clear = useClearCheckIns();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SectionLabel>History</SectionLabel>
      <Loaded query={history}>
        {(checkIns) =>
          checkIns.length === 0 ? (
            <AppText tone="muted">No check-ins yet. They are kept on this device only.</AppText>
          ) : (
            <Card>
              {checkIns.map((checkIn) => (
                <ListRow
                  key={checkIn.id}
                  icon={checkIn.kind === 'ok' ? 'check' : 'priority-high'}
                  tone={checkIn.kind === 'ok' ? 'safe' : 'danger'}
                  title={HEADLINES[checkIn.kind]}
                  detail={detailOf(checkIn)}
                />
              ))}
              <Button label="Clear history" variant="bare" tone="neutral" onPress={() => setAsking(true)} />
            </Card>
          )
        }
      </Loaded>
      <ConfirmSheet
        visible={asking}
        title="Clear the history?"
        text="It is removed from this device. Messages that you sent are not recalled."
        confirmLabel="Clear"
        busy={clear.isPending}
        error={clear.error}
        onConfirm={() => clear.mutate(undefined, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
