import { lifeMs } from '@campus/domain/rules/alertLife';
import { DAY } from '@campus/domain/rules/time';
import { zodResolver } from '@hookform/resolvers/zod';
import * as z from 'zod';
import { useDraftForm, type DraftForm } from '@/hooks/drafts/useDraftForm';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { dropDraft, readDraft, writeDraft } from '@/services/drafts/formDrafts';
import { newClientId } from '@/utils/ids';
import { alertForm, EMPTY_FORM, type AlertForm } from './alertForm';

const attemptSchema = z.object({ content: z.string(), clientId: z.string() });

interface AlertDraft extends DraftForm<AlertForm, AlertForm> {
  /** The same for a retry, so that it makes no second alert, and new once the alert has been edited. */
  clientIdFor: (alert: AlertForm) => string;
}

export function useAlertDraft(): AlertDraft {
  const orgId = useOrg().id;
  const needs = { orgId, right: 'security' } as const;
  const resolver = zodResolver(alertForm);
  const draft = useDraftForm({ key: `alert/${orgId}`, keepMs: DAY, needs, resolver, saved: EMPTY_FORM });
  const key = `alertAttempt/${orgId}`;

  return {
    ...draft,
    clientIdFor: (alert) => {
      // Once an unconfirmed alert would have expired, the same words are a new alert.
      const slot = { key, schema: attemptSchema, keepMs: lifeMs(alert.amount, alert.unit) ?? 0, needs };
      const content = JSON.stringify(alert);
      const last = readDraft(slot);
      if (last?.content === content) return last.clientId;
      const clientId = newClientId();
      writeDraft(slot, { content, clientId });
      return clientId;
    },
    discard: () => {
      draft.discard();
      dropDraft(key);
    },
  };
}
