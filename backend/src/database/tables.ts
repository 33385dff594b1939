import type { Destination, Role, Side } from '@campus/domain/rules/access';
import type { CategoryIcon } from '@campus/domain/rules/categoryIcons';
import type { ReportStatus } from '@campus/domain/rules/status';
import type { Severity } from '@campus/domain/schemas/alert';
import type { Escort } from '@campus/domain/schemas/escort';
import type { ReportNews } from '@campus/domain/schemas/news';
import type { LocationSource } from '@campus/domain/schemas/report';
import type { Kysely } from 'kysely';

// One query set serves SQLite and PostgreSQL, so times are epoch milliseconds and booleans are 0 or 1.
export type Flag = 0 | 1;
export const flag = (value: unknown): Flag => (value ? 1 : 0);

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  named: Flag;
  mailReplies: Flag;
  phone: string | null;
  responderNote: string | null;
  createdAt: number;
}

export interface OrgRow {
  id: string;
  name: string;
  joinCode: string;
  securityPhone: string | null;
  emergencyPhone: string | null;
  allowAnonymous: Flag;
  placesVersion: number;
  createdAt: number;
}

interface MembershipRow {
  orgId: string;
  userId: string;
  role: Role;
  pushToken: string | null;
  /** Copies of the user's name, so that one index orders and searches an organization's members. */
  sortKey: string;
  search: string;
  createdAt: number;
}

export interface CategoryRow {
  id: string;
  orgId: string;
  name: string;
  defaultDestination: Destination;
  active: Flag;
  icon: CategoryIcon;
  urgent: Flag;
  /** Both are JSON. */
  phrases: string;
  urgentPhrases: string;
  position: number;
}

export interface PlaceRow {
  id: string;
  orgId: string;
  name: string;
  lat: number;
  lon: number;
  /** JSON. */
  outline: string | null;
  position: number;
}

export type StoredStatus = ReportStatus | 'withdrawn';

export interface ReportRow {
  id: string;
  orgId: string;
  reporterId: string | null;
  clientId: string;
  anonymous: Flag;
  categoryId: string;
  destination: Destination;
  status: StoredStatus;
  urgent: Flag;
  /** The queue's order, ascending. */
  queueRank: number;
  text: string;
  search: string;
  lat: number | null;
  lon: number | null;
  address: string | null;
  accuracyM: number | null;
  locationSource: LocationSource | null;
  locatedAt: number | null;
  locationNote: string | null;
  locationOff: Flag;
  expectedPhotos: number;
  seenAt: number | null;
  /** When staff are mailed unless someone acknowledges first. */
  escalateAt: number | null;
  writtenAt: number;
  createdAt: number;
  updatedAt: number;
}

export interface ReportChangeRow {
  id: string;
  reportId: string;
  byId: string | null;
  /** One of `status` and `destination` is set. */
  status: ReportStatus | null;
  destination: Destination | null;
  createdAt: number;
}

/** The latest thing of its kind that one side of a report should read. It is unread for whoever has no mark as late. */
export interface NewsRow {
  reportId: string;
  side: Side;
  kind: ReportNews['kind'];
  orgId: string;
  at: number;
  /** When a reporter who asked for it is mailed of this reply, unless they read it first. */
  mailAt: number | null;
}

/** How far one person has had one side of a thread on screen. */
export interface ReadMarkRow {
  reportId: string;
  side: Side;
  userId: string;
  upTo: number;
}

export interface MessageRow {
  id: string;
  reportId: string;
  authorId: string | null;
  authorRole: Role;
  clientId: string | null;
  text: string;
  createdAt: number;
}

export interface PhotoRow {
  /** Also the `fileRef`. */
  id: string;
  orgId: string;
  uploaderId: string | null;
  reportId: string | null;
  messageId: string | null;
  width: number;
  height: number;
  position: number;
  /** Null while attached. */
  discardAt: number | null;
}

export interface AlertRow {
  id: string;
  orgId: string;
  authorId: string | null;
  clientId: string | null;
  title: string;
  body: string;
  severity: Severity;
  /** When its mail is to be queued. Null once it has been. */
  mailAt: number | null;
  expiresAt: number;
  createdAt: number;
}

export interface EscortRow {
  id: string;
  orgId: string;
  userId: string | null;
  clientId: string | null;
  destLat: number;
  destLon: number;
  destName: string | null;
  expectedMinutes: number;
  startedAt: number;
  deadline: number;
  status: Escort['status'];
  endedAt: number | null;
  /** The desk's order, from `deskRank`. Null once it is off the desk. */
  watchRank: number | null;
  /** When the server next has something to do for this escort. */
  dueAt: number | null;
  /** When a point last arrived, or the start. */
  heardAt: number;
  signalLost: Flag;
  /** JSON of a `TrailPoint`. */
  lastPoint: string | null;
  alarmReason: 'help' | 'overdue' | null;
  alarmRaisedAt: number | null;
  escalateAt: number | null;
  acknowledgedAt: number | null;
  acknowledgedById: string | null;
  walkerSafeAt: number | null;
  closedAt: number | null;
  note: string | null;
  /** JSON: the latest Help presses, by the phone's clock. */
  helpPresses: string;
  safePressedAt: number | null;
  trailDiscardAt: number | null;
}

export interface PointRow {
  escortId: string;
  /** The phone's own time stamp, which a retry repeats exactly. `at` is corrected to the server's clock. */
  phoneAt: number;
  at: number;
  lat: number;
  lon: number;
  accuracyM: number;
  batteryPct: number | null;
}

export interface PasskeyRow {
  id: string;
  userId: string;
  credentialId: string;
  publicKey: string;
  counter: number;
  createdAt: number;
  lastUsedAt: number | null;
}

export interface MailRow {
  kind: 'report' | 'reply' | 'alarm' | 'alert';
  /** The id of the report, escort or alert. */
  topicId: string;
  userId: string;
  attempts: number;
  dueAt: number;
}

export interface Tables {
  users: UserRow;
  /** `id` is the hash of the token. */
  sessions: { id: string; userId: string; expiresAt: number };
  sign_in_codes: { email: string; codeHash: string; tries: number; expiresAt: number };
  passkeys: PasskeyRow;
  passkey_challenges: { id: string; userId: string | null; challenge: string; expiresAt: number };
  /** Belongs to rate-limiter-flexible. */
  rate_limits: { key: string; points: number; expire: number | null };
  orgs: OrgRow;
  memberships: MembershipRow;
  desk_presence: { orgId: string; sessionId: string; consoleId: string; expiresAt: number };
  categories: CategoryRow;
  places: PlaceRow;
  reports: ReportRow;
  report_changes: ReportChangeRow;
  report_news: NewsRow;
  read_marks: ReadMarkRow;
  messages: MessageRow;
  photos: PhotoRow;
  alerts: AlertRow;
  escorts: EscortRow;
  escort_points: PointRow;
  mail_queue: MailRow;
}

/** The database or a transaction. Inside a transaction, using the outer handle hangs SQLite. */
export type Db = Kysely<Tables>;
