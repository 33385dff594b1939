import { sql } from 'kysely';
import type { Db } from '../tables';

const STATEMENTS = `
alter table users add column "mailReplies" integer not null default 0;
alter table report_news add column "mailAt" bigint;
create index report_news_mail on report_news ("mailAt") where "mailAt" is not null`;

export async function replyMail(db: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
