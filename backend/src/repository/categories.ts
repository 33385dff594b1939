import type { Page } from '@campus/domain/schemas/common';
import type { CategoryRow, Db } from '../database/tables';
import { fetchPage, POSITION_THEN_ID, type Order, type PageRequest } from './paging';
import { precompiled } from './precompiled';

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

const categoriesWithId = precompiled((db, id: string) => db.selectFrom('categories').selectAll().where('id', '=', id));

export async function findCategory(db: Db, id: string): Promise<CategoryRow | undefined> {
  return (await categoriesWithId(db, id))[0];
}

export async function saveCategory(db: Db, category: CategoryRow): Promise<void> {
  await db
    .insertInto('categories')
    .values(category)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(category))
    .execute();
}
