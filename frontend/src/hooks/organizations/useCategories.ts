import { allPages } from '@campus/domain/contract/pages';
import type { Category } from '@campus/domain/schemas/organization';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { CATEGORIES_KEY } from '@/services/api/keys';
import { useOrg } from './useOrgs';

/** Deactivated ones included. */
export function useCategories(): UseQueryResult<Category[]> {
  const { id } = useOrg();
  return useQuery({
    queryKey: [...CATEGORIES_KEY, id],
    queryFn: () => allPages((query) => api('listCategories', { params: { id }, query })),
    meta: { settled: true },
  });
}
