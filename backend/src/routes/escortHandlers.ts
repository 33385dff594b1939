import * as actions from '../services/escorts/escortActions';
import * as reads from '../services/escorts/escortReads';
import type { Handlers } from './handler';

export const escortHandlers = {
  listMyEscorts: (context, { caller }) => reads.listMyEscorts(context, caller),
  listEscorts: (context, { caller, params, query }) => reads.listEscorts(context, caller, params.id, query),
  listAlarms: (context, { caller, query }) => reads.listAlarms(context, caller, query),
  getEscort: (context, { caller, params }) => reads.getEscort(context, caller, params.id),
  listEscortPoints: (context, { caller, params, query }) => reads.listEscortPoints(context, caller, params.id, query),
  acknowledgeAlarm: (context, { caller, params }) => actions.acknowledgeAlarm(context, caller, params.id),
  closeAlarm: (context, { caller, params, body }) => actions.closeAlarm(context, caller, params.id, body.note),
  startEscort: (context, { caller, params, body }) => actions.startEscort(context, caller, params.id, body),
  addEscortPoints: (context, { caller, params, body }) => actions.addEscortPoints(context, caller, params.id, body),
  callForHelp: (context, { caller, params, body }) => actions.callForHelp(context, caller, params.id, body?.pressedAt),
  declareSafe: (context, { caller, params, body }) => actions.declareSafe(context, caller, params.id, body?.pressedAt),
  cancelEscort: (context, { caller, params }) => actions.cancelEscort(context, caller, params.id),
} satisfies Partial<Handlers>;
