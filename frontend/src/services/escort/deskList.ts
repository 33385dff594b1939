import { deskRank } from '@campus/domain/rules/escortDeskOrder';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';

type Patch = (list: Escort[]) => Escort[];

const isBefore = (a: string, b: string): boolean => Date.parse(a) < Date.parse(b);

/** An ended escort stays in the list, unseen, so that a slower and older reply cannot bring it back. */
export function withEscort(next: Escort): Patch {
  return (list) => {
    const known = list.find(({ id }) => id === next.id);
    if (!known) return [...list, next];
    return isBefore(next.serverTime, known.serverTime)
      ? list
      : list.map((escort) => (escort === known ? next : escort));
  };
}

export function withPoints(points: ReadonlyMap<string, EscortPoint>): Patch {
  return (list) =>
    list.map((escort) => {
      const lastPoint = points.get(escort.id);
      if (!lastPoint || (escort.lastPoint && isBefore(lastPoint.at, escort.lastPoint.at))) return escort;
      return { ...escort, lastPoint };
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
export function watchOrder(list: Escort[]): Escort[] {
  return list
    .flatMap((escort) => {
      const rank = rankOf(escort);
      return rank === null ? [] : [{ escort, rank }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ escort }) => escort);
}

export function unacknowledged(list: Escort[]): Escort[] {
  return watchOrder(list.filter(needsAcknowledging));
}
