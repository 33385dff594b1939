import { Refusal } from '@campus/domain/contract/errors';
import { eraseTrails } from '../../repository/escorts';
import { membershipsOf } from '../../repository/members';
import { discardLooseUploads } from '../../repository/photos';
import { findReports, lockReport, waitingReportsOf, type NamedReport } from '../../repository/reports';
import { isWalking } from '../../repository/sessions';
import { deleteUser, lockUserForDeletion } from '../../repository/users';
import type { Caller, Context } from '../context';
import { requireFreeToLeave } from '../organizations/members';
import { sweepPhotos } from '../reports/photos';
import { lockOrgsOf, nameAnnouncer } from './profile';
import { reportAnnouncer } from '../reports/reportAccess';
import { emptyReport } from '../reports/reporterActions';

export async function deleteAccount(context: Context, { id: userId }: Caller): Promise<void> {
  const withdrawn: NamedReport[] = [];
  const announceName = await context.db.transaction().execute(async (tx) => {
    await lockOrgsOf(tx, userId);
    await lockUserForDeletion(tx, userId);
    if (await isWalking(tx, userId)) throw new Refusal('escort_running');
    for (const membership of await membershipsOf(tx, userId)) await requireFreeToLeave(tx, userId, membership);
    for (const { id } of await waitingReportsOf(tx, userId)) {
      await lockReport(tx, id);
      const [report] = await findReports(tx, [id]);
      if (report?.status !== 'submitted') continue;
      await emptyReport(tx, report, context.clock.now());
      withdrawn.push(report);
    }
    await discardLooseUploads(tx, userId);
    await eraseTrails(tx, { userId });
    const announce = await nameAnnouncer(context, tx, userId);
    await deleteUser(tx, userId);
    return announce;
  });
  announceName();
  for (const report of withdrawn) reportAnnouncer(context, report, null)('report:withdrawn', {});
  await context.realtime.refreshAccess(userId);
  await sweepPhotos(context);
}
