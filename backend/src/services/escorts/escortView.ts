import { DELETED_USER_NAME } from '@campus/domain/rules/access';
import type { TrailPoint } from '@campus/domain/rules/escortState';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';
import type { NamedEscort } from '../../repository/escorts';
import { iso } from '../instants';
import { lastPointOf } from './escortRow';

export function pointView({ lat, lon, accuracyM, batteryPct, at }: TrailPoint): EscortPoint {
  return { lat, lon, accuracyM, batteryPct, at: iso(at) };
}

/** An escort as the API gives it. Only staff get the alarm's note, and the walker's details. */
export function escortView(escort: NamedEscort, now: number, forStaff: boolean): Escort {
  const {
    id,
    userId,
    orgId,
    destLat,
    destLon,
    destName,
    expectedMinutes,
    status,
    alarmReason,
    alarmRaisedAt,
    acknowledgedAt,
  } = escort;
  const lastPoint = lastPointOf(escort);
  return {
    id,
    userId,
    userName: escort.userName ?? DELETED_USER_NAME,
    orgId,
    destLat,
    destLon,
    destName,
    expectedMinutes,
    startedAt: iso(escort.startedAt),
    deadline: iso(escort.deadline),
    status,
    endedAt: iso(escort.endedAt),
    lastPoint: lastPoint && pointView(lastPoint),
    signalLost: escort.signalLost === 1,
    serverTime: iso(now),
    alarm:
      alarmReason === null || alarmRaisedAt === null
        ? null
        : {
            reason: alarmReason,
            raisedAt: iso(alarmRaisedAt),
            acknowledgedAt: iso(acknowledgedAt),
            acknowledgedBy: acknowledgedAt === null ? null : (escort.acknowledgedBy ?? DELETED_USER_NAME),
            walkerSafeAt: iso(escort.walkerSafeAt),
            closedAt: iso(escort.closedAt),
            note: forStaff ? escort.note : null,
            walkerPhone: (forStaff && escort.walkerPhone) || null,
            responderNote: (forStaff && escort.responderNote) || null,
          },
  };
}
