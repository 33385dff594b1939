import { Refusal } from '@campus/domain/contract/errors';
import { foldForSearch, isStorable } from '@campus/domain/rules/text';
import type { Page } from '@campus/domain/schemas/common';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

/** A list's order: a key, then a tie-breaker. Both are `table.column`, and are selected under the column's name. */
export interface Order {
  by: readonly [key: string, tieBreaker: string];
  cursor: z.ZodType<[string | number, string | number]>;
  descending?: true;
}

const text = z.string().refine(isStorable);
export const NUMBER_THEN_ID = z.tuple([z.int(), text]);
export const POSITION_THEN_ID = z.tuple([z.int32(), text]);
export const TEXT_THEN_ID = z.tuple([text, text]);
export const TWO_NUMBERS = z.tuple([z.int(), z.int()]);

function readCursor(cursor: string, order: Order): [string | number, string | number] {
  try {
    return order.cursor.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('bad_input', 'cursor is not one that this list gave out. Start again from the first page.');
  }
}

/** Narrows a query to one page and one row more, which tells whether another page follows. */
export function seek<DB, From extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, From, Row>,
  order: Order,
  { cursor, limit }: PageRequest,
): SelectQueryBuilder<DB, From, Row> {
  const [key, tieBreaker] = [sql.ref(order.by[0]), sql.ref(order.by[1])];
  const direction = order.descending ? 'desc' : 'asc';
  const page = query
    .orderBy(key, direction)
    .orderBy(tieBreaker, direction)
    .limit(limit + 1);
  if (!cursor) return page;
  const last = sql.join(readCursor(cursor, order));
  return page.where(sql<SqlBool>`(${key}, ${tieBreaker}) ${sql.raw(order.descending ? '<' : '>')} (${last})`);
}

export async function fetchPage<DB, From extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, From, Row>,
  order: Order,
  request: PageRequest,
): Promise<Page<Row>> {
  const rows = (await seek(query, order, request).execute()) as Row[];
  const items = rows.slice(0, request.limit);
  if (rows.length === items.length) return { items, nextCursor: null };
  const last = items.at(-1) as Record<string, unknown>;
  const position = order.by.map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return { items, nextCursor: Buffer.from(JSON.stringify(position)).toString('base64url') };
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, view: (row: Row) => Item): Page<Item> {
  return { items: items.map((row) => view(row)), nextCursor };
}

/** The words of a search, in the form of the `search` columns. A match has them all. */
export function searchWords(search: string | undefined): string[] {
  return [...new Set(foldForSearch(search ?? '').match(/\S+/g))];
}

export function contains(column: string, word: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}
