import { sql } from 'kysely';
import type { Db } from '../tables';

const STATEMENTS = `
alter table categories add column icon text not null default 'report';
alter table categories add column urgent integer not null default 0;
alter table categories add column "urgentPhrases" text not null default '[]';
alter table reports add column urgent integer not null default 0;
alter table users add column phone text;
alter table users add column "responderNote" text`;

/** The categories that 0.1.0 suggested, by their names in lower case. */
const SUGGESTED: Record<string, { icon: string; urgent: 0 | 1 }> = {
  'suspicious person': { icon: 'visibility', urgent: 0 },
  'threat or assault': { icon: 'front-hand', urgent: 1 },
  medical: { icon: 'medical-services', urgent: 1 },
  'theft or damage': { icon: 'lock-open', urgent: 0 },
  'fire or hazard': { icon: 'local-fire-department', urgent: 1 },
  'building problem': { icon: 'build', urgent: 0 },
};

/** Its phrases that tell of danger. They stay urgent in a category that an admin has renamed. */
const URGENT_PHRASES = [
  'Someone is following me',
  'I am in danger and cannot talk',
  'Someone is being attacked',
  'I saw a weapon',
  'I am being harassed',
  'Someone is unconscious',
  'Someone is hurt',
  'I need medical help',
  'A theft is happening now',
  'I see smoke or fire',
  'I smell gas',
  'There is a chemical spill',
];

export async function urgency(db: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  for (const { id, name, phrases } of await db.selectFrom('categories').select(['id', 'name', 'phrases']).execute()) {
    const { icon = 'report', urgent = 0 } = SUGGESTED[name.toLowerCase()] ?? {};
    const urgentPhrases = (JSON.parse(phrases) as string[]).filter((one) => !urgent && URGENT_PHRASES.includes(one));
    await sql`update categories set icon = ${icon}, urgent = ${urgent}, "urgentPhrases" = ${JSON.stringify(urgentPhrases)}
      where id = ${id}`.execute(db);
  }
}
