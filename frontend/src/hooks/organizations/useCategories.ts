import { allPages } from '@campus/domain/contract/pages';
import { DEFAULT_CATEGORY_ICON } from '@campus/domain/rules/categoryIcons';
import { SUGGESTED_CATEGORIES } from '@campus/domain/rules/suggestedCategories';
import type { Category } from '@campus/domain/schemas/organization';
import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { CATEGORIES_KEY } from '@/services/api/keys';
import { useOrg, useOrgs } from './useOrgs';

/** Release 0.1.0 cached categories without these, and the app may start with no signal after an upgrade. */
type Later = 'icon' | 'urgent' | 'urgentPhrases';
type Cached = Omit<Category, Later> & Partial<Pick<Category, Later>>;

function filledIn(categories: Cached[]): Category[] {
  return categories.map((category) => {
    const suggested = SUGGESTED_CATEGORIES.find(({ name }) => name.toLowerCase() === category.name.toLowerCase());
    const { icon = DEFAULT_CATEGORY_ICON, urgent = false, urgentPhrases = [] } = suggested ?? {};
    return { icon, urgent, urgentPhrases, ...category };
  });
}

function categoriesOf(id: string): UseQueryOptions<Cached[], Error, Category[]> {
  return {
    queryKey: [...CATEGORIES_KEY, id],
    queryFn: () => allPages((query) => api('listCategories', { params: { id }, query })),
    select: filledIn,
    meta: { settled: true },
  };
}

/** Deactivated ones included. */
export function useCategories(): UseQueryResult<Category[]> {
  return useQuery(categoriesOf(useOrg().id));
}

/** Keeps the categories of each of the user's campuses on the device, since they can switch with no signal. */
export function useKeepAllCategories(): void {
  useQueries({ queries: (useOrgs().data ?? []).map(({ id }) => categoriesOf(id)) });
}
