import type { ReactElement } from 'react';
import type { QueuedReport } from '@/services/outbox/item';
import { Fact } from '../reports/Fact';

/** A line for each photo of a delivered report that is still only on this device. */
export function UnsentPhotos({ item }: { item: QueuedReport }): ReactElement {
  return (
    <>
      {item.photos.map(({ name, attached, refusal }, index) =>
        attached ? null : (
          <Fact
            key={name}
            icon={refusal ? 'error-outline' : 'schedule'}
            tone={refusal ? 'danger' : 'caution'}
            text={`Photo ${index + 1} ${refusal ? `was not sent. ${refusal.message}` : 'has not been sent yet.'}`}
          />
        ),
      )}
    </>
  );
}
