import { isSecurityStaff } from '@campus/domain/rules/access';
import type { Alert } from '@campus/domain/schemas/alert';
import { useOrgs } from '@/hooks/organizations/useOrgs';

/** An alert's organization is named only to someone who is in several. */
export function useAlertSource(): (alert: Alert) => { orgName: string | undefined; canEnd: boolean } {
  const orgs = useOrgs().data ?? [];
  return ({ orgId }) => {
    const org = orgs.find(({ id }) => id === orgId);
    return { orgName: orgs.length > 1 ? org?.name : undefined, canEnd: org ? isSecurityStaff(org.role) : false };
  };
}
