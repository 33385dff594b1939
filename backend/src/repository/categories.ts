import type { Page } from '@campus/domain/schemas/common';
import type { CategoryRow, Db } from '../database/tables';
import { fetchPage, POSITION_THEN_ID, type Order, type PageRequest } from './paging';

const OLDEST_FIRST: Order = { by: ['categories.position', 'categories.id'], cursor: POSITION_THEN_ID };

function categoriesOf(db: Db, orgId: string) {
  return db.selectFrom('categories').selectAll().where('orgId', '=', orgId);
}

export function allCategories(db: Db, orgId: string): Promise<CategoryRow[]> {
  return categoriesOf(db, orgId).execute();
}

export function pageCategories(db: Db, orgId: string, page: PageRequest): Promise<Page<CategoryRow>> {
  return fetchPage(categoriesOf(db, orgId), OLDEST_FIRST, page);
}

export function findCategory(db: Db, id: string): Promise<CategoryRow | undefined> {
  return db.selectFrom('categories').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function saveCategory(db: Db, category: CategoryRow): Promise<void> {
  await db
    .insertInto('categories')
    .values(category)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(category))
    .execute();
}
