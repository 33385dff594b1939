import { allPages } from '@campus/domain/contract/pages';
import type { Organization } from '@campus/domain/schemas/organization';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api } from '@/services/api/api';
import { ORGS_KEY } from '@/services/api/keys';
import { changePreferences } from '@/store/sessionStore';

export const OrgContext = createContext<Organization | null>(null);

/** The organization that the user is looking at. */
export function useOrg(): Organization {
  const org = use(OrgContext);
  if (!org) throw new Error('This screen needs an organization.');
  return org;
}

export function useOrgs(): UseQueryResult<Organization[]> {
  return useQuery({
    queryKey: ORGS_KEY,
    queryFn: () => allPages((query) => api('listOrgs', { query })),
    // Each catch-up brings them too.
    staleTime: Infinity,
    meta: { settled: true },
  });
}

/** The name of a report's campus, unless it is the user's only one. */
export function useCampusLabel(report: { orgId: string; orgName?: string } | undefined): string | undefined {
  const orgs = useOrgs().data ?? [];
  const org = orgs.find(({ id }) => id === report?.orgId);
  if (!org) return report?.orgName;
  return orgs.length > 1 ? org.name : undefined;
}

/** Joins or creates an organization, and switches to it. */
export function useJoinOrCreateOrg(): UseMutationResult<Organization, Error, { joinCode: string } | { name: string }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => ('name' in body ? api('createOrg', { body }) : api('joinOrg', { body })),
    onSuccess: (org) => {
      queryClient.setQueryData<Organization[]>(ORGS_KEY, (orgs = []) => [
        ...orgs.filter(({ id }) => id !== org.id),
        org,
      ]);
      changePreferences({ orgId: org.id });
    },
  });
}
