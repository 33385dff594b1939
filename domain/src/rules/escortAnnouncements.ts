import type { EscortState, EscortStatus, TrailPoint } from './escortState';

/** What the walker and the desk are told at once. */
export type EscortAnnouncement =
  | { type: 'alarm' }
  | { type: 'signalLost' }
  | { type: 'point'; point: TrailPoint }
  | { type: 'status'; status: EscortStatus };

/** The announcements for a change of state. They follow from the difference, so that no event can forget one. */
export function announcementsOf(before: EscortState, after: EscortState): EscortAnnouncement[] {
  const changed = (...parts: ((state: EscortState) => unknown)[]): boolean =>
    parts.some((part) => part(before) !== part(after));
  const { status, signalLost, lastPoint } = after;
  const raised = changed(
    ({ alarm }) => alarm?.raisedAt,
    ({ helpPresses }) => helpPresses,
  );
  const movedOn = changed(
    (state) => state.status,
    ({ endedAt }) => endedAt,
    ({ alarm }) => alarm?.reason,
    ({ alarm }) => alarm?.acknowledged?.at,
    ({ alarm }) => alarm?.walkerSafeAt,
  );

  const announcements: EscortAnnouncement[] = [];
  if (status === 'alarm' && raised) announcements.push({ type: 'alarm' });
  if (signalLost && !before.signalLost) announcements.push({ type: 'signalLost' });
  if (lastPoint && lastPoint !== before.lastPoint) announcements.push({ type: 'point', point: lastPoint });
  if (movedOn || (before.signalLost && !signalLost)) announcements.push({ type: 'status', status });
  return announcements;
}
