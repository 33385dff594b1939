import { sql } from 'kysely';
import type { Db } from '../tables';

/** The reports' two unread flags become rows of news, and each person gets a mark of their own. */
const STATEMENTS = `
create table report_news (
  "reportId" text not null references reports, side text not null, kind text not null, "orgId" text not null,
  at bigint not null, primary key ("reportId", side, kind));
create index report_news_list on report_news ("orgId", side, at);

create table read_marks (
  "reportId" text not null references reports, side text not null,
  "userId" text not null references users on delete cascade, "upTo" bigint not null,
  primary key ("reportId", side, "userId"));
create index read_marks_user on read_marks ("userId");

insert into report_news
select reports.id, 'reporter', 'reply', "orgId", max(messages."createdAt")
from reports join messages on "reportId" = reports.id and "authorRole" <> 'reporter'
where "unreadByReporter" = 1 group by reports.id, "orgId";

insert into report_news
select reports.id, 'desk', 'reply', "orgId", max(messages."createdAt")
from reports join messages on "reportId" = reports.id and "authorRole" = 'reporter'
where "unreadByStaff" = 1 group by reports.id, "orgId";

insert into report_news
select reports.id, 'desk', 'handover', "orgId", max(report_changes."createdAt")
from reports join report_changes on "reportId" = reports.id and report_changes.destination is not null
where "unreadByStaff" = 1 group by reports.id, "orgId";

insert into report_news
select id, 'desk', 'new', "orgId", "createdAt" from reports where status = 'submitted';

drop index reports_unread;
alter table reports drop column "unreadByStaff";
alter table reports drop column "unreadByReporter"`;

export async function readMarks(db: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
