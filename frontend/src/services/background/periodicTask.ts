import { catchUpNow } from '../live/deviceLive';
import { noticesSettled } from '../notifications/pushGateway';
import { outboxOf } from '../outbox/deviceOutbox';
import { restoreSession } from '../session/credentials';
import { onPeriodicWake, setPeriodicWake } from './periodicWake';

// This may run in a fresh process with no screen, which the system stops as soon as it resolves.
onPeriodicWake(async () => {
  const session = await restoreSession();
  if (!session) return setPeriodicWake(false);
  await Promise.all([outboxOf(session.user.id).sendNow(), catchUpNow()]);
  await noticesSettled();
});
