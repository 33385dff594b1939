import { Refusal } from '@campus/domain/contract/errors';
import { isBlank } from '@campus/domain/rules/text';
import { isUrgentByItself } from '@campus/domain/rules/urgency';
import type { NewReport, ReportDetail } from '@campus/domain/schemas/report';
import { flag, type Db, type PhotoRow, type ReportRow } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { findCategory } from '../../repository/categories';
import type { MemberOrg } from '../../repository/orgs';
import { findSentReport, insertReport, type ReportFields } from '../../repository/reports';
import { requireMembership } from '../organizations/access';
import { categoryView } from '../organizations/categories';
import { addressAt } from '../places/addresses';
import type { Caller, Context } from '../context';
import { escalationTime } from './escalation';
import { takeUpload } from './photos';
import { addNews } from './readMarks';
import { NOTHING_READ } from './readState';
import { openReport, accessTo, reportAnnouncer } from './reportAccess';
import { detailView, reportDetail } from './reportViews';

type Position = Pick<ReportRow, 'lat' | 'lon' | 'address' | 'accuracyM' | 'locationSource' | 'locatedAt'>;
type PositionInput = Pick<NewReport, 'lat' | 'lon' | 'accuracyM' | 'locationSource' | 'locatedAgoMs' | 'writtenAgoMs'>;

export const NO_POSITION: Position = {
  lat: null,
  lon: null,
  address: null,
  accuracyM: null,
  locationSource: null,
  locatedAt: null,
};

export async function positionOf(
  db: Db,
  org: MemberOrg,
  { lat, lon, ...input }: PositionInput,
  now: number,
): Promise<Position> {
  if (lat == null || lon == null) return NO_POSITION;
  return {
    lat,
    lon,
    address: await addressAt(db, org, { lat, lon }),
    accuracyM: input.accuracyM ?? null,
    locationSource: input.locationSource ?? 'gps',
    locatedAt: now - (input.locatedAgoMs ?? input.writtenAgoMs ?? 0),
  };
}

async function acceptReport(context: Context, caller: Caller, org: MemberOrg, input: NewReport): Promise<ReportDetail> {
  const { db, clock, throttle } = context;
  await throttle.spend('reports', caller.id);
  const category = await findCategory(db, input.categoryId);
  if (category?.orgId !== org.id) throw new Refusal('unknown_category');
  if (input.anonymous && !org.allowAnonymous) throw new Refusal('anonymous_off');

  const now = clock.now();
  const fileRefs = [...new Set(input.fileRefs)];
  const destination = input.destination ?? category.defaultDestination;
  const text = isBlank(input.text) ? '' : (input.text ?? '');
  const urgent = flag(input.urgent ?? isUrgentByItself(categoryView(category), text));
  const standing = { orgId: org.id, destination, status: 'submitted', urgent } as const;
  const report: ReportFields = {
    id: newId(),
    ...standing,
    reporterId: caller.id,
    clientId: input.clientId,
    anonymous: flag(input.anonymous),
    categoryId: category.id,
    text,
    ...(await positionOf(db, org, input, now)),
    locationNote: input.locationNote?.trim() || null,
    locationOff: flag(input.locationOff && input.lat == null),
    expectedPhotos: Math.max(input.expectedPhotos ?? 0, fileRefs.length),
    seenAt: null,
    escalateAt: await escalationTime(db, standing, now),
    writtenAt: now - (input.writtenAgoMs ?? 0),
    createdAt: now,
    updatedAt: now,
  };

  const photos: PhotoRow[] = [];
  await db.transaction().execute(async (tx) => {
    if (!(await insertReport(tx, report))) throw new Refusal('conflict');
    await addNews(tx, report, 'desk', 'new', now);
    for (const [position, id] of fileRefs.entries()) {
      photos.push(
        await takeUpload(tx, {
          id,
          orgId: org.id,
          uploaderId: caller.id,
          reportId: report.id,
          messageId: null,
          position,
        }),
      );
    }
  });

  reportAnnouncer(context, report, caller.id)('report:new', { destination });
  const named = {
    ...report,
    categoryName: category.name,
    reporterName: caller.displayName,
    reporterPhone: caller.phone,
    responderNote: caller.responderNote,
  };
  return detailView(accessTo(named, caller, org.role), {
    photos,
    read: NOTHING_READ,
    changes: [],
    lastMessageAt: null,
    reporterLeft: false,
  });
}

export async function createReport(
  context: Context,
  caller: Caller,
  orgId: string,
  input: NewReport,
): Promise<ReportDetail> {
  const { db } = context;
  const org = await requireMembership(db, caller, orgId);
  try {
    return await acceptReport(context, caller, org, input);
  } catch (error) {
    // A repeat gets the first report, whatever would be wrong with it as a new one.
    const first = error instanceof Refusal ? await findSentReport(db, caller.id, input.clientId) : undefined;
    if (!first) throw error;
    if (first.status === 'withdrawn') throw new Refusal('already_withdrawn');
    return reportDetail(db, await openReport(db, caller, first.id));
  }
}
