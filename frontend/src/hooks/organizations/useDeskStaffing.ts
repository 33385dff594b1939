import type { Destination } from '@campus/domain/rules/access';
import { DESK_HEARTBEAT_MS } from '@campus/domain/rules/delivery';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { useOrg } from './useOrgs';

/** Whether someone is at this desk now. Undefined when that is not known, as when offline. */
export function useDeskStaffing(desk: Destination): boolean | undefined {
  const { id } = useOrg();
  const { data, isError } = useQuery({
    queryKey: ['desk', id],
    queryFn: () => api('getDeskStaffing', { params: { id } }),
    refetchInterval: DESK_HEARTBEAT_MS,
    gcTime: 0,
    meta: { persist: false },
  });
  return isError ? undefined : data?.[desk];
}
