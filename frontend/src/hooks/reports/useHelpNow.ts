import { OPEN_STATUSES } from '@campus/domain/rules/status';
import { HELP_TEXT } from '@campus/domain/rules/suggestedCategories';
import { MINUTE } from '@campus/domain/rules/time';
import type { Category } from '@campus/domain/schemas/organization';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { emptyDraft, type Draft } from '@/services/drafts/draft';
import { readDraft, writeDraft } from '@/services/drafts/formDrafts';
import { watchPosition, type Fix } from '@/services/location/position';
import { listed, type OwnReports } from '@/services/reports/ownReports';
import { REPORT_KEYS } from '@/services/reports/reportCache';
import { newClientId } from '@/utils/ids';
import { useLocationAccess } from '../device/usePosition';
import { useOrg } from '../organizations/useOrgs';
import { useOutbox } from './useOutbox';
import { useSendReport } from './useSendReport';

interface HelpNow {
  /** GPS runs only while the user is about to send, so that Home costs no battery. */
  setAboutToSend: (soon: boolean) => void;
  send: () => void;
  error: Error | null;
}

/** Sends "I need help now", and gives `onSent` its thread. Within a minute it gives the same one, while that stands. */
export function useHelpNow(category: Category, onSent: (threadId: string) => void): HelpNow {
  const org = useOrg();
  const outbox = useOutbox();
  const client = useQueryClient();
  const sending = useSendReport();
  const { access } = useLocationAccess();
  const [aboutToSend, setAboutToSend] = useState(false);
  const fix = useRef<Fix>(null);
  const lastSent = { key: `helpNow/${org.id}`, schema: z.string(), keepMs: MINUTE };

  useEffect(() => {
    if (!aboutToSend || access !== 'granted') return;
    fix.current = null;
    return watchPosition((latest) => (fix.current = latest));
  }, [aboutToSend, access]);

  /** One that was refused, discarded, deleted or resolved brings nobody. */
  function standingThread(clientId: string | undefined): string | undefined {
    const own = listed(client.getQueryData<OwnReports>(REPORT_KEYS.list(org.id, 'reporter')));
    const report = own.find((one) => one.clientId === clientId);
    if (report) return OPEN_STATUSES.includes(report.status) ? report.id : undefined;
    return outbox.items.getState()?.find((item) => item.clientId === clientId && !item.refusal)?.clientId;
  }

  function send(): void {
    if (sending.isPending) return;
    const standing = standingThread(readDraft(lastSent));
    if (standing) return onSent(standing);

    const clientId = newClientId();
    writeDraft(lastSent, clientId);
    const draft: Draft = { ...emptyDraft(org), text: HELP_TEXT, destination: 'security', urgent: true };
    const locationOff = access !== undefined && access !== 'granted';
    const location = fix.current && !locationOff ? { ...fix.current, source: 'gps' as const } : null;
    sending.mutate({ clientId, draft, category, location, locationOff }, { onSuccess: (id) => onSent(id) });
  }

  return { setAboutToSend, send, error: sending.error };
}
