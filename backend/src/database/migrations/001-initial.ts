import { sql } from 'kysely';
import type { Db } from '../tables';

const SHARED = `
create table users (
  id text primary key, email text not null unique, "displayName" text not null, named integer not null,
  "createdAt" bigint not null);

create table sessions (
  id text primary key, "userId" text not null references users on delete cascade, "expiresAt" bigint not null);
create index sessions_user on sessions ("userId");

create table sign_in_codes (
  email text primary key, "codeHash" text not null, tries integer not null, "expiresAt" bigint not null);

create table passkeys (
  id text primary key, "userId" text not null references users on delete cascade,
  "credentialId" text not null unique, "publicKey" text not null, counter bigint not null,
  "createdAt" bigint not null, "lastUsedAt" bigint);
create index passkeys_user on passkeys ("userId");

create table passkey_challenges (
  id text primary key, "userId" text references users on delete cascade, challenge text not null,
  "expiresAt" bigint not null);

create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);

create table orgs (
  id text primary key, name text not null, "joinCode" text not null unique, "securityPhone" text,
  "emergencyPhone" text, "allowAnonymous" integer not null, "placesVersion" integer not null,
  "createdAt" bigint not null);

create table memberships (
  "orgId" text not null references orgs, "userId" text not null references users on delete cascade,
  role text not null, "pushToken" text, "sortKey" text not null, search text not null, "createdAt" bigint not null,
  primary key ("userId", "orgId"));
create index memberships_list on memberships ("orgId", "sortKey", "userId", search);
create index memberships_role on memberships ("orgId", role);

create table desk_presence (
  "orgId" text not null references orgs, "sessionId" text not null references sessions on delete cascade,
  "consoleId" text not null, "expiresAt" bigint not null, primary key ("orgId", "sessionId", "consoleId"));

create table categories (
  id text primary key, "orgId" text not null references orgs, name text not null,
  "defaultDestination" text not null, active integer not null, phrases text not null, position integer not null);
create index categories_list on categories ("orgId", position, id);

create table places (
  id text primary key, "orgId" text not null references orgs, name text not null, lat double precision not null,
  lon double precision not null, position integer not null, outline text);
create index places_list on places ("orgId", position, id);

create table reports (
  id text primary key, "orgId" text not null references orgs, "reporterId" text references users on delete set null,
  "clientId" text not null, anonymous integer not null, "categoryId" text not null references categories,
  destination text not null, status text not null, "queueRank" bigint not null,
  lat double precision, lon double precision, address text, "accuracyM" double precision, "locationSource" text,
  "locatedAt" bigint, "locationNote" text, "locationOff" integer not null, "expectedPhotos" integer not null,
  "seenAt" bigint, "unreadByReporter" integer not null, "unreadByStaff" integer not null, "escalateAt" bigint,
  "writtenAt" bigint not null, "createdAt" bigint not null, "updatedAt" bigint not null,
  text text not null, search text not null, unique ("reporterId", "clientId"));
create index reports_mine on reports ("reporterId", "orgId", "createdAt", id, status);
create index reports_unread on reports ("orgId", destination, status) where "unreadByStaff" = 1;
create index reports_escalation on reports ("escalateAt") where "escalateAt" is not null;

create table report_changes (
  id text primary key, "reportId" text not null references reports, "byId" text references users on delete set null,
  status text, destination text, "createdAt" bigint not null);
create index report_changes_report on report_changes ("reportId", "createdAt");
create index report_changes_user on report_changes ("byId");

create table messages (
  id text primary key, "reportId" text not null references reports,
  "authorId" text references users on delete set null, "authorRole" text not null, "clientId" text,
  text text not null, "createdAt" bigint not null, unique ("authorId", "reportId", "clientId"));
create index messages_thread on messages ("reportId", "createdAt", id);

create table photos (
  id text primary key, "orgId" text not null references orgs, "uploaderId" text references users on delete set null,
  "reportId" text references reports, "messageId" text references messages, width integer not null,
  height integer not null, position integer not null, "discardAt" bigint);
create index photos_report on photos ("reportId");
create index photos_message on photos ("messageId") where "messageId" is not null;
create index photos_uploader on photos ("uploaderId");
create index photos_discard on photos ("discardAt") where "discardAt" is not null;

create table alerts (
  id text primary key, "orgId" text not null references orgs, "authorId" text references users on delete set null,
  "clientId" text, title text not null, body text not null, severity text not null, "mailAt" bigint,
  "expiresAt" bigint not null, "createdAt" bigint not null, unique ("authorId", "orgId", "clientId"));
create index alerts_list on alerts ("orgId", "createdAt", id);
create index alerts_active on alerts ("orgId", "expiresAt");
create index alerts_mail on alerts ("mailAt") where "mailAt" is not null;

create table escorts (
  id text primary key, "orgId" text not null references orgs, "userId" text references users on delete set null,
  "clientId" text, "destLat" double precision not null, "destLon" double precision not null, "destName" text,
  "expectedMinutes" integer not null, "startedAt" bigint not null, deadline bigint not null, status text not null,
  "endedAt" bigint, "watchRank" bigint, "dueAt" bigint, "heardAt" bigint not null, "signalLost" integer not null,
  "lastPoint" text, "alarmReason" text, "alarmRaisedAt" bigint, "escalateAt" bigint, "acknowledgedAt" bigint,
  "acknowledgedById" text references users on delete set null, "walkerSafeAt" bigint, "closedAt" bigint, note text,
  "helpPresses" text not null, "safePressedAt" bigint, "trailDiscardAt" bigint, unique ("userId", "clientId"));
create unique index escorts_one_running on escorts ("userId") where "endedAt" is null;
create index escorts_watch on escorts ("orgId", "watchRank", id) where "watchRank" is not null;
create index escorts_due on escorts ("dueAt") where "dueAt" is not null;
create index escorts_trail on escorts ("trailDiscardAt") where "trailDiscardAt" is not null;
create index escorts_acknowledger on escorts ("acknowledgedById") where "acknowledgedById" is not null;

create table escort_points (
  "escortId" text not null references escorts, "phoneAt" bigint not null, at bigint not null,
  lat double precision not null, lon double precision not null, "accuracyM" double precision not null,
  "batteryPct" integer, primary key ("escortId", "phoneAt"));

create table mail_queue (
  kind text not null, "topicId" text not null, "userId" text not null references users on delete cascade,
  attempts integer not null, "dueAt" bigint not null, primary key ("userId", "topicId"));
create index mail_queue_due on mail_queue (kind, "dueAt")`;

const QUEUE_INDEX =
  'create index reports_queue on reports ("orgId", destination, status, "queueRank", id, "categoryId"';

// With the text in the index, SQLite searches without visiting the table. PostgreSQL's index rows are too small for it.
const SQLITE = `${QUEUE_INDEX}, search)`;
const POSTGRES = `${QUEUE_INDEX});
create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`;

export async function initial(db: Db, postgres: boolean): Promise<void> {
  for (const statement of `${SHARED};${postgres ? POSTGRES : SQLITE}`.split(';')) await sql.raw(statement).execute(db);
}
