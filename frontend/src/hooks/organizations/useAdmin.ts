import type { Category, categoryChange, newCategory, organizationChange } from '@campus/domain/schemas/organization';
import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { api } from '@/services/api/api';
import { CATEGORIES_KEY, ORGS_KEY } from '@/services/api/keys';
import { useOrg } from './useOrgs';

export type AdminChange<Input = void> = UseMutationResult<unknown, Error, Input>;

/** A change to the current organization, pending until what it changed has been read again. */
export function useAdminChange<Input = void>(
  queryKey: QueryKey,
  send: (params: { id: string }, input: Input) => Promise<unknown>,
): AdminChange<Input> {
  const queryClient = useQueryClient();
  const { id } = useOrg();
  return useMutation({
    mutationFn: (input) => send({ id }, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useChangeOrg(): AdminChange<z.input<typeof organizationChange>> {
  return useAdminChange(ORGS_KEY, (params, body) => api('updateOrg', { params, body }));
}

export function useReplaceJoinCode(): AdminChange {
  return useAdminChange(ORGS_KEY, (params) => api('replaceJoinCode', { params }));
}

export function useAddSuggestedCategories(): AdminChange {
  return useAdminChange(CATEGORIES_KEY, (params) => api('addSuggestedCategories', { params }));
}

type CategoryFields = z.input<typeof newCategory> & z.input<typeof categoryChange>;

/** Adds a category, or sends only what differs from `saved`, so that a colleague's change to the rest stays. */
export function useSaveCategory(saved: Category | undefined): AdminChange<CategoryFields> {
  return useAdminChange(CATEGORIES_KEY, (params, fields) => {
    if (!saved) return api('createCategory', { params, body: fields });
    const changed = Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name as keyof CategoryFields]),
    );
    return api('updateCategory', { params: { id: saved.id }, body: Object.fromEntries(changed) });
  });
}
