import type { Page } from '@campus/domain/schemas/common';
import type { Db, MessageRow } from '../database/tables';
import { fetchPage, NUMBER_THEN_ID, type Order, type PageRequest } from './paging';

export type NamedMessage = MessageRow & { authorName: string | null };

const OLDEST_FIRST: Order = { by: ['messages.createdAt', 'messages.id'], cursor: NUMBER_THEN_ID };

function thread(db: Db, reportId: string) {
  return db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.authorId')
    .selectAll('messages')
    .select('users.displayName as authorName')
    .where('reportId', '=', reportId);
}

export function pageMessages(db: Db, reportId: string, page: PageRequest): Promise<Page<NamedMessage>> {
  return fetchPage(thread(db, reportId), OLDEST_FIRST, page);
}

export function findSentMessage(
  db: Db,
  reportId: string,
  authorId: string,
  clientId: string,
): Promise<NamedMessage | undefined> {
  return thread(db, reportId).where('authorId', '=', authorId).where('clientId', '=', clientId).executeTakeFirst();
}

export async function insertMessage(db: Db, message: MessageRow): Promise<void> {
  await db.insertInto('messages').values(message).execute();
}

export async function lastMessageTime(db: Db, reportId: string): Promise<number | null> {
  const { at } = await db
    .selectFrom('messages')
    .select(db.fn.max<number | null>('createdAt').as('at'))
    .where('reportId', '=', reportId)
    .executeTakeFirstOrThrow();
  return at;
}
