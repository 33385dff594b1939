import { eraseTrails } from '../repository/escorts';
import { deleteExpiredRows } from '../repository/housekeeping';
import { deleteExpiredSessions } from '../repository/sessions';
import type { Context } from './context';
import { sweepPhotos } from './reports/photos';
import { forgetOldNews } from './reports/readMarks';

export async function cleanUp(context: Context): Promise<void> {
  const { db, clock, realtime } = context;
  const now = clock.now();
  await sweepPhotos(context);
  await deleteExpiredRows(db, now);
  await forgetOldNews(db, now);
  await db.transaction().execute((tx) => eraseTrails(tx, { dueBy: now }));
  for (const { userId } of await deleteExpiredSessions(db, now)) await realtime.refreshAccess(userId);
}
