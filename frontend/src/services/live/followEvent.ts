import { isSecurityStaff } from '@campus/domain/rules/access';
import { isExpired } from '@campus/domain/rules/alertLife';
import type { Escort } from '@campus/domain/schemas/escort';
import type { Organization } from '@campus/domain/schemas/organization';
import { inBackground } from '@/utils/inBackground';
import { addAlert, endAlert } from '../alerts/alertCache';
import { CATEGORIES_KEY, ORGS_KEY } from '../api/keys';
import { withPoints } from '../escort/deskList';
import { ESCORT_KEYS, patchEscorts } from '../escort/escortCache';
import { refresh, refreshReport, REPORT_KEYS, type CachedNews } from '../reports/reportCache';
import type { ServerEvent } from '../websocket/socket';
import type { LiveSetup } from './types';

/** Brings the cache up to date with one event, and says what must still be read: the news, or everything. */
export function followEvent(
  { queryClient: client, clock, walk }: LiveSetup,
  event: ServerEvent,
): 'news' | 'all' | null {
  const isAlarm = (escortId: string): boolean | undefined =>
    client.getQueryData<Escort[]>(ESCORT_KEYS.alarms)?.some(({ id }) => id === escortId);

  switch (event.name) {
    case 'alert:new':
      addAlert(client, event.payload);
      // An alert that is over as it arrives means that this device's clock has been changed.
      return isExpired(event.payload, clock.now()) ? 'news' : null;
    case 'alert:ended':
      endAlert(client, event.payload, clock.now());
      return null;

    case 'message:new':
    case 'report:handover':
    case 'report:new':
    case 'report:status':
    case 'report:updated':
    case 'report:withdrawn': {
      const { reportId: id, orgId, audience } = event.payload;
      refreshReport(client, { id, orgId });
      if (event.name === 'message:new' || event.name === 'report:handover') refresh(client, REPORT_KEYS.messages(id));
      // A reporter's own report and its photos bring no news, and the link may be weak.
      const listed = client.getQueryData<CachedNews>(REPORT_KEYS.news)?.reports.some(({ reportId }) => reportId === id);
      const own = audience === 'reporter' && (event.name === 'report:new' || event.name === 'report:updated');
      return own && !listed ? null : 'news';
    }

    case 'escort:alarm':
      return event.payload.audience === 'desk' ? 'news' : null;
    case 'escort:signal_lost':
      return isAlarm(event.payload.escortId) ? 'news' : null;
    case 'escort:point': {
      const { escortId, point } = event.payload;
      if (isAlarm(escortId)) patchEscorts(client, ESCORT_KEYS.alarms, withPoints(new Map([[escortId, point]])));
      return null;
    }
    case 'escort:status': {
      const { escortId, status } = event.payload;
      // The security desk hears of every escort, and must not ask each time whether it is its own.
      const hearsAll = client.getQueryData<Organization[]>(ORGS_KEY)?.some(({ role }) => isSecurityStaff(role));
      if (escortId === walk.id() || !hearsAll) inBackground(walk.resume());
      return isAlarm(escortId) || (hearsAll && status === 'alarm') ? 'news' : null;
    }

    case 'org:updated':
      for (const queryKey of [ORGS_KEY, CATEGORIES_KEY]) void client.invalidateQueries({ queryKey });
      return null;
    case 'membership:changed':
      void client.invalidateQueries({ queryKey: CATEGORIES_KEY });
      return 'all';
    case 'names:changed':
      return 'all';
    default:
      // From a newer server.
      return null;
  }
}
