import { SECOND } from '@campus/domain/rules/time';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Layer } from '@/components/common/Layer';
import { LinkedText } from '@/components/common/LinkedText';
import { Screen } from '@/components/common/Screen';
import { inForeground } from '@/services/device/foreground';
import { layers } from '@/services/device/layers';
import { dismissNotice, shownNotices } from '@/services/notifications/inApp';
import type { Notice } from '@/services/notifications/types';
import { after } from '@/utils/after';

/** A modal that is about to close, such as the one that sent the alert, gets the time to. */
const GRACE_MS = SECOND;

function Emergencies({ notices }: { notices: Notice[] }): ReactElement | null {
  const [due, setDue] = useState(false);
  useEffect(() => after(GRACE_MS, () => setDue(true)), []);
  if (!due) return null;
  return (
    <Layer label="Emergency" rank="notice">
      <Screen title="Emergency">
        {[...notices].reverse().map(({ id, source, title, body }) => (
          <Card key={id} tone="danger">
            <AppText variant="caption" tone="danger">
              {source}
            </AppText>
            <AppText variant="heading">{title}</AppText>
            <LinkedText text={body} />
            <Button label="I have read it" tone="danger" onPress={() => dismissNotice(id)} />
          </Card>
        ))}
      </Screen>
    </Layer>
  );
}

function WhileCovered(): ReactElement | null {
  // Those that were there before the modal opened have had their strip.
  const [earlier] = useState(() => (inForeground.getState() ? shownNotices.getState() : []));
  const notices = useStore(shownNotices).filter((each) => each.channel === 'emergency' && !earlier.includes(each));
  const outranked = useStore(layers, (open) => open.some(({ rank }) => rank === 'alarm'));
  return useStore(inForeground) && notices.length > 0 && !outranked ? <Emergencies notices={notices} /> : null;
}

/** A modal hides the strip, so an emergency that arrives then comes in front, whole, and leaves the modal as it was. */
export function EmergencyOverModal(): ReactElement | null {
  return useStore(layers).length > 0 ? <WhileCovered /> : null;
}
