import { Refusal } from '@campus/domain/contract/errors';
import { DEFAULT_CATEGORY_ICON } from '@campus/domain/rules/categoryIcons';
import { LIMITS } from '@campus/domain/rules/limits';
import { SUGGESTED_CATEGORIES } from '@campus/domain/rules/suggestedCategories';
import type { Page } from '@campus/domain/schemas/common';
import type { Category, categoryChange, newCategory } from '@campus/domain/schemas/organization';
import type * as z from 'zod';
import { flag, type CategoryRow, type Db } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { allCategories, findCategory, pageCategories, saveCategory } from '../../repository/categories';
import { mapPage, type PageRequest } from '../../repository/paging';
import { changeOrg, requireMembership, found } from './access';
import type { Caller, Context } from '../context';
import { announceOrgChange } from './orgs';

type NewCategory = z.output<typeof newCategory>;

export function categoryView(row: CategoryRow): Category {
  const { id, orgId, name, defaultDestination, icon } = row;
  return {
    id,
    orgId,
    name,
    defaultDestination,
    active: row.active === 1,
    phrases: JSON.parse(row.phrases) as string[],
    icon,
    urgent: row.urgent === 1,
    urgentPhrases: JSON.parse(row.urgentPhrases) as string[],
  };
}

function named(categories: CategoryRow[], name: string): CategoryRow | undefined {
  return categories.find((category) => category.name.toLowerCase() === name.toLowerCase());
}

async function store(tx: Db, siblings: CategoryRow[], category: Category, position: number): Promise<Category> {
  const twin = named(siblings, category.name);
  if (twin) {
    throw new Refusal(
      'conflict',
      `There is already a category named “${twin.name}”.${twin.active ? '' : ' Turn it back on instead.'}`,
    );
  }
  await saveCategory(tx, {
    ...category,
    position,
    active: flag(category.active),
    urgent: flag(category.urgent),
    phrases: JSON.stringify(category.phrases),
    urgentPhrases: JSON.stringify(category.urgentPhrases),
  });
  return category;
}

async function append(tx: Db, orgId: string, fields: NewCategory): Promise<Category> {
  const siblings = await allCategories(tx, orgId);
  if (siblings.length >= LIMITS.categoriesPerOrg) {
    throw new Refusal('too_large', `An organization can have at most ${LIMITS.categoriesPerOrg} categories.`);
  }
  const plain = { active: true, icon: DEFAULT_CATEGORY_ICON, urgent: false, phrases: [], urgentPhrases: [] };
  return store(tx, siblings, { id: newId(), orgId, ...plain, ...fields }, siblings.length);
}

export async function listCategories(
  { db }: Context,
  caller: Caller,
  orgId: string,
  page: PageRequest,
): Promise<Page<Category>> {
  await requireMembership(db, caller, orgId);
  return mapPage(await pageCategories(db, orgId, page), categoryView);
}

export async function createCategory(
  context: Context,
  caller: Caller,
  orgId: string,
  input: NewCategory,
): Promise<Category> {
  const category = await changeOrg(context, caller, orgId, 'admin', (tx) => append(tx, orgId, input));
  announceOrgChange(context, orgId);
  return category;
}

export async function addSuggestedCategories(context: Context, caller: Caller, orgId: string): Promise<void> {
  await changeOrg(context, caller, orgId, 'admin', async (tx) => {
    const present = await allCategories(tx, orgId);
    for (const suggestion of SUGGESTED_CATEGORIES)
      if (!named(present, suggestion.name)) await append(tx, orgId, suggestion);
  });
  announceOrgChange(context, orgId);
}

export async function updateCategory(
  context: Context,
  caller: Caller,
  id: string,
  change: z.output<typeof categoryChange>,
): Promise<Category> {
  const { orgId } = found(await findCategory(context.db, id));
  const category = await changeOrg(context, caller, orgId, 'admin', async (tx) => {
    const all = await allCategories(tx, orgId);
    const current = found(all.find((row) => row.id === id));
    const others = all.filter((row) => row !== current);
    return store(tx, others, { ...categoryView(current), ...change }, current.position);
  });
  announceOrgChange(context, orgId);
  return category;
}
