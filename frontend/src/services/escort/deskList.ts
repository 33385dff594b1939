import { deskRank } from '@campus/domain/rules/escortDeskOrder';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';
import type { Received } from './walk';

type Patch = (list: Received[]) => Received[];

const isBefore = (a: string, b: string): boolean => Date.parse(a) < Date.parse(b);

/** An ended escort stays in the list, unseen, so that a slower and older reply cannot bring it back. */
export function withEscort(next: Received): Patch {
  return (list) => {
    const known = list.find(({ escort }) => escort.id === next.escort.id);
    if (!known) return [...list, next];
    if (isBefore(next.escort.serverTime, known.escort.serverTime)) return list;
    return list.map((item) => (item === known ? next : item));
  };
}

export function withPoints(points: ReadonlyMap<string, EscortPoint>): Patch {
  return (list) =>
    list.map((item) => {
      const { escort } = item;
      const lastPoint = points.get(escort.id);
      if (!lastPoint || (escort.lastPoint && isBefore(lastPoint.at, escort.lastPoint.at))) return item;
      return { ...item, escort: { ...escort, lastPoint } };
    });
}

function needsAcknowledging({ status, alarm }: Escort): boolean {
  return status === 'alarm' && !alarm?.acknowledgedAt;
}

function rankOf({ status, deadline, signalLost, lastPoint, alarm }: Escort): number | null {
  return deskRank({
    status,
    deadline: Date.parse(deadline),
    signalLost,
    lastPoint,
    alarm: alarm && { raisedAt: Date.parse(alarm.raisedAt), acknowledged: Boolean(alarm.acknowledgedAt) },
  });
}

/** The escorts that belong on the desk, most urgent first. */
export function watchOrder(list: Received[]): Received[] {
  return list
    .flatMap((item) => {
      const rank = rankOf(item.escort);
      return rank === null ? [] : [{ item, rank }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

export function unacknowledged(list: Received[]): Received[] {
  return watchOrder(list.filter(({ escort }) => needsAcknowledging(escort)));
}
