import { Refusal } from '@campus/domain/contract/errors';
import { LATE_FIX_WINDOW_MS, REQUEST_TIMEOUT_MS } from '@campus/domain/rules/delivery';
import { LIMITS } from '@campus/domain/rules/limits';
import { canWithdraw } from '@campus/domain/rules/status';
import type { reportAmendment, ReportDetail } from '@campus/domain/schemas/report';
import type * as z from 'zod';
import type { Db } from '../../database/tables';
import { discardPhotosOfReport, photosOfReports } from '../../repository/photos';
import { deleteThread, saveReport, type NamedReport } from '../../repository/reports';
import type { Caller, Context } from '../context';
import { sweepPhotos, takeUpload } from './photos';
import { editReport } from './reportAccess';
import { NO_POSITION, positionOf } from './reportIntake';
import { ownPhotos, reportDetail } from './reportViews';

function requireReporter(mine: boolean): void {
  if (!mine) throw new Refusal('wrong_role', 'Only the person who sent this report can do this.');
}

/**
 * Whether a late GPS fix may replace the report's position. It must be from just after Send, so that the report
 * never shows where its writer went next. One request's timeout is allowed on top, for the time in transit.
 */
function acceptsFix({ status, locationOff, locationSource, createdAt }: NamedReport, locatedAt: number): boolean {
  const inTime = locatedAt <= createdAt + LATE_FIX_WINDOW_MS + REQUEST_TIMEOUT_MS;
  return inTime && status !== 'closed' && !locationOff && (locationSource ?? 'gps') === 'gps';
}

export function amendReport(
  context: Context,
  caller: Caller,
  id: string,
  { fix, expectedPhotos }: z.output<typeof reportAmendment>,
): Promise<ReportDetail> {
  return editReport(context, caller, id, async (open) => {
    const { tx, report, org, mine, now, announce } = open;
    requireReporter(mine);
    const takesFix = fix && acceptsFix(report, now - fix.locatedAgoMs);
    const arrived = ownPhotos(id, await photosOfReports(tx, [id])).length;
    const amended = await saveReport(tx, report, {
      ...(takesFix && (await positionOf(tx, org, fix, now))),
      expectedPhotos: Math.max(expectedPhotos ?? report.expectedPhotos, arrived),
      updatedAt: now,
    });
    announce('report:updated', {});
    return reportDetail(tx, { ...open, report: amended });
  });
}

export function attachPhoto(context: Context, caller: Caller, id: string, fileRef: string): Promise<ReportDetail> {
  return editReport(context, caller, id, async (open) => {
    const { tx, report, mine, now, announce } = open;
    requireReporter(mine);
    const photos = ownPhotos(id, await photosOfReports(tx, [id]));
    if (photos.some((photo) => photo.id === fileRef)) return reportDetail(tx, open);
    if (photos.length >= LIMITS.photosPerReport) throw new Refusal('too_many_photos');
    await takeUpload(tx, {
      id: fileRef,
      orgId: report.orgId,
      uploaderId: caller.id,
      reportId: id,
      messageId: null,
      position: photos.length,
    });
    const changed = await saveReport(tx, report, {
      expectedPhotos: Math.max(report.expectedPhotos, photos.length + 1),
      updatedAt: now,
    });
    announce('report:updated', {});
    return reportDetail(tx, { ...open, report: changed });
  });
}

/** Leaves an empty marker, so that a late retry cannot bring the report back. The report must be locked. */
export async function emptyReport(tx: Db, report: NamedReport, now: number): Promise<void> {
  await discardPhotosOfReport(tx, report.id);
  await deleteThread(tx, report.id);
  await saveReport(tx, report, {
    ...NO_POSITION,
    status: 'withdrawn',
    urgent: 0,
    text: '',
    locationNote: null,
    locationOff: 0,
    expectedPhotos: 0,
    escalateAt: null,
    updatedAt: now,
  });
}

export async function deleteReport(context: Context, caller: Caller, id: string): Promise<void> {
  await editReport(context, caller, id, async ({ tx, report, mine, now, announce }) => {
    requireReporter(mine);
    if (report.status === 'withdrawn' || !canWithdraw(report.status)) {
      throw new Refusal('wrong_status', 'Staff have taken up this report, so it can no longer be deleted.');
    }
    await emptyReport(tx, report, now);
    announce('report:withdrawn', {});
  });
  await sweepPhotos(context);
}
