import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAccount } from '@/hooks/account/useAccount';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { newClientId } from '@/utils/ids';
import { alertForm, EMPTY_FORM, type AlertForm } from './alertForm';

/** Outlive the form, because a dispatcher may have to turn to an alarm in mid-sentence. */
const drafts = new Map<string, AlertForm>();
const attempts = new Map<string, { content: string; clientId: string }>();

interface Draft {
  form: UseFormReturn<AlertForm>;
  /** The same for a retry, so that it makes no second alert, and new once the alert has been edited. */
  clientIdFor: (alert: AlertForm) => string;
  clear: () => void;
}

export function useAlertDraft(): Draft {
  const key = `${useAccount().user.id}/${useOrg().id}`;
  const form = useForm({ resolver: zodResolver(alertForm), defaultValues: drafts.get(key) ?? EMPTY_FORM });
  const { subscribe, reset } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(key, values) }),
    [subscribe, key],
  );

  return {
    form,
    clientIdFor: (alert) => {
      const content = JSON.stringify(alert);
      const last = attempts.get(key);
      const attempt = last?.content === content ? last : { content, clientId: newClientId() };
      attempts.set(key, attempt);
      return attempt.clientId;
    },
    clear: () => {
      reset(EMPTY_FORM);
      drafts.delete(key);
      attempts.delete(key);
    },
  };
}
