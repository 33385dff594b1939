import * as alerts from '../services/alerts/alerts';
import type { Handlers } from './handler';

export const alertHandlers = {
  listMyAlerts: (context, { caller, query }) => alerts.listAlerts(context, caller, query),
  listAlerts: (context, { caller, params, query }) => alerts.listAlerts(context, caller, query, params.id),
  sendAlert: (context, { caller, params, body }) => alerts.sendAlert(context, caller, params.id, body),
  countAudience: (context, { caller, params }) => alerts.countAudience(context, caller, params.id),
  endAlert: (context, { caller, params }) => alerts.endAlert(context, caller, params.id),
} satisfies Partial<Handlers>;
