import type { EscortAnnouncement } from '@campus/domain/rules/escortAnnouncements';
import type { EscortRow } from '../../database/tables';
import { rooms, type Context } from '../context';
import { pointView } from './escortView';

/** Sends announcements live to an escort's security desk and its walker. */
export function announceEscort(
  { realtime }: Context,
  { id, orgId, userId }: EscortRow,
  announcements: EscortAnnouncement[],
): void {
  const hint = { orgId, escortId: id };
  const sides: [room: string, audience: 'desk' | 'walker'][] = [[rooms.desk(orgId, 'security'), 'desk']];
  if (userId) sides.push([rooms.user(userId), 'walker']);
  const everyone = sides.map(([room]) => room);

  for (const news of announcements) {
    if (news.type === 'status') {
      realtime.emit(everyone, 'escort:status', { ...hint, status: news.status });
      continue;
    }
    for (const [room, audience] of sides) {
      const copy = { ...hint, audience };
      if (news.type === 'point') realtime.emit(room, 'escort:point', { ...copy, point: pointView(news.point) });
      else realtime.emit(room, news.type === 'alarm' ? 'escort:alarm' : 'escort:signal_lost', copy);
    }
  }
}
