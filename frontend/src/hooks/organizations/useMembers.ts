import type { Role } from '@campus/domain/rules/access';
import type { Member } from '@campus/domain/schemas/organization';
import type { Paged } from '@/components/common/PagedList';
import { api } from '@/services/api/api';
import { useAdminChange, type AdminChange } from './useAdmin';
import { useOrg } from './useOrgs';
import { usePagedQuery } from '../server/usePagedQuery';

const MEMBERS_KEY = ['members'];

export function useMembers(search: string): Paged<Member> {
  const { id } = useOrg();
  return usePagedQuery(
    [...MEMBERS_KEY, id, search],
    (cursor) => api('listMembers', { params: { id }, query: { q: search || undefined, cursor } }),
    { keepPrevious: true, meta: { persist: false } },
  );
}

export function useChangeRole(userId: string): AdminChange<Role> {
  return useAdminChange(MEMBERS_KEY, ({ id }, role) => api('changeRole', { params: { id, userId }, body: { role } }));
}

export function useRemoveMember(userId: string): AdminChange {
  return useAdminChange(MEMBERS_KEY, ({ id }) => api('removeMember', { params: { id, userId } }));
}
