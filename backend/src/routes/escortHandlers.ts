import * as desk from '../services/escorts/escortDesk';
import * as walker from '../services/escorts/escortWalker';
import type { Handlers } from './handler';

export const escortHandlers = {
  listMyEscorts: (context, { caller }) => desk.listMyEscorts(context, caller),
  listEscorts: (context, { caller, params, query }) => desk.listEscorts(context, caller, params.id, query),
  listAlarms: (context, { caller, query }) => desk.listAlarms(context, caller, query),
  getEscort: (context, { caller, params }) => desk.getEscort(context, caller, params.id),
  listEscortPoints: (context, { caller, params, query }) => desk.listEscortPoints(context, caller, params.id, query),
  acknowledgeAlarm: (context, { caller, params }) => desk.acknowledgeAlarm(context, caller, params.id),
  closeAlarm: (context, { caller, params, body }) => desk.closeAlarm(context, caller, params.id, body.note),
  startEscort: (context, { caller, params, body }) => walker.startEscort(context, caller, params.id, body),
  addEscortPoints: (context, { caller, params, body }) => walker.addEscortPoints(context, caller, params.id, body),
  callForHelp: (context, { caller, params, body }) => walker.callForHelp(context, caller, params.id, body?.pressedAt),
  declareSafe: (context, { caller, params, body }) => walker.declareSafe(context, caller, params.id, body?.pressedAt),
  cancelEscort: (context, { caller, params }) => walker.cancelEscort(context, caller, params.id),
} satisfies Partial<Handlers>;
