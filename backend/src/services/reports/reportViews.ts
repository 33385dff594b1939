import { DELETED_USER_NAME, HIDDEN_REPORTER_NAME, type Side } from '@campus/domain/rules/access';
import type { Message, Photo, Report, ReportChange, ReportDetail } from '@campus/domain/schemas/report';
import type { Db, PhotoRow } from '../../database/tables';
import { findMember } from '../../repository/members';
import { lastMessageTime, type NamedMessage } from '../../repository/messages';
import { photosOfReports } from '../../repository/photos';
import { UNREAD_KINDS } from '../../repository/reportNews';
import { changesOf, type NamedChange } from '../../repository/reports';
import { iso } from '../instants';
import { readStateOf, type ReadState } from './readState';
import type { ReportAccess } from './reportAccess';

function photoView({ id, reportId, messageId, width, height }: PhotoRow): Photo {
  return { id, fileRef: id, reportId, messageId, width, height };
}

interface Reporter {
  id: string | null;
  name: string;
  phone?: string | null;
  note?: string | null;
}

/** The one place that decides what is shown of a reporter. A hidden one looks the same after the account is deleted. */
function reporterOf({ report, mine, atDesk, responds }: ReportAccess): Reporter {
  if (report.anonymous || report.status === 'withdrawn')
    return { id: mine && !atDesk ? report.reporterId : null, name: HIDDEN_REPORTER_NAME };
  const named = { id: report.reporterId, name: report.reporterName ?? DELETED_USER_NAME };
  return responds ? { ...named, phone: report.reporterPhone, note: report.responderNote } : named;
}

export function ownPhotos(reportId: string, photos: PhotoRow[]): PhotoRow[] {
  return photos.filter((photo) => photo.reportId === reportId && photo.messageId === null);
}

export function reportView(access: ReportAccess, photos: PhotoRow[], read: ReadState): Report {
  const { report, callerId, mine, atDesk } = access;
  const { id, orgId, clientId, categoryId, categoryName, destination, text, status } = report;
  const { lat, lon, address, accuracyM, locationSource, locationNote, expectedPhotos } = report;
  const reporter = reporterOf(access);
  const isUnread = (side: Side, userId?: string): boolean =>
    read.unread(id, side, userId).some(({ kind }) => UNREAD_KINDS.includes(kind));
  return {
    id,
    orgId,
    clientId,
    reporterId: reporter.id,
    reporterName: reporter.name,
    reporterPhone: reporter.phone ?? null,
    responderNote: reporter.note ?? null,
    mine,
    anonymous: report.anonymous === 1,
    categoryId,
    categoryName,
    destination,
    urgent: report.urgent === 1,
    text,
    lat,
    lon,
    address,
    accuracyM,
    locationSource,
    locatedAt: iso(report.locatedAt),
    locationNote,
    locationOff: report.locationOff === 1,
    status: status === 'withdrawn' ? 'closed' : status,
    withdrawn: status === 'withdrawn',
    photos: ownPhotos(id, photos).map(photoView),
    expectedPhotos,
    seenAt: iso(report.seenAt),
    unreadByReporter: isUnread('reporter'),
    unreadByStaff: isUnread('desk', atDesk ? callerId : undefined),
    writtenAt: iso(report.writtenAt),
    createdAt: iso(report.createdAt),
    updatedAt: iso(report.updatedAt),
  };
}

function changeViews({ id, byName, createdAt, status, destination }: NamedChange): ReportChange[] {
  const made = { id, byName: byName ?? DELETED_USER_NAME, createdAt: iso(createdAt) };
  if (status) return [{ ...made, kind: 'status', status }];
  return destination ? [{ ...made, kind: 'handover', destination }] : [];
}

interface DetailParts {
  photos: PhotoRow[];
  read: ReadState;
  changes: NamedChange[];
  lastMessageAt: number | null;
  reporterLeft: boolean;
}

export function detailView(access: ReportAccess, parts: DetailParts): ReportDetail {
  const { photos, read, changes, lastMessageAt, reporterLeft } = parts;
  const markOf = (side: Side): string | null => iso(read.markOf(access.report.id, side, access.callerId));
  return {
    ...reportView(access, photos, read),
    history: changes.flatMap(changeViews),
    lastMessageAt: iso(lastMessageAt),
    readUpTo: { reporter: markOf('reporter'), desk: markOf('desk') },
    reporterLeft,
  };
}

export async function reportDetail(db: Db, access: ReportAccess): Promise<ReportDetail> {
  const { id, orgId, reporterId, anonymous } = access.report;
  return detailView(access, {
    photos: await photosOfReports(db, [id]),
    read: await readStateOf(db, [id]),
    changes: await changesOf(db, id),
    lastMessageAt: await lastMessageTime(db, id),
    reporterLeft: !anonymous && !access.mine && !(reporterId && (await findMember(db, orgId, reporterId))),
  });
}

export function messageView(access: ReportAccess, message: NamedMessage, photos: PhotoRow[]): Message {
  const { id, reportId, authorRole, text } = message;
  const author =
    authorRole === 'reporter'
      ? reporterOf(access)
      : { id: message.authorId, name: message.authorName ?? DELETED_USER_NAME };
  const photo = photos.find(({ messageId }) => messageId === id);
  return {
    id,
    reportId,
    authorId: author.id,
    authorName: author.name,
    authorRole,
    clientId: message.authorId === access.callerId ? message.clientId : null,
    text,
    photo: photo ? photoView(photo) : null,
    createdAt: iso(message.createdAt),
  };
}
