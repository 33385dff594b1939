import { errorBodySchema } from '@campus/domain/contract/errors';
import { API_PREFIX, type Route } from '@campus/domain/contract/route';
import { ROUTES, type RouteName } from '@campus/domain/contract/routes';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Turnstile } from '../gateways/turnstile';
import { readUpload } from '../middleware/uploads';
import type { Caller, Context } from '../services/context';
import { authenticate } from '../services/account/sessions';
import { accountHandlers } from './accountHandlers';
import { alertHandlers } from './alertHandlers';
import { escortHandlers } from './escortHandlers';
import type { Handlers } from './handler';
import { orgHandlers } from './orgHandlers';
import { reportHandlers } from './reportHandlers';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...orgHandlers,
  ...reportHandlers,
  ...alertHandlers,
  ...escortHandlers,
};

/** What every phone asks for when it reconnects. No write belongs here, and staff, who may have an alarm, go ahead. */
const CATCH_UP = new Set<RouteName>([
  'getNews',
  'listMyAlerts',
  'countReports',
  'listMyEscorts',
  'listOrgs',
  'listCategories',
  'getConfig',
]);

function schemaOf(name: RouteName, route: Route): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    security: route.open ? [] : [{ session: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(route.response && { 200: route.response }), default: errorBodySchema },
  };
}

export function registerApi(app: FastifyInstance, context: Context, turnstile: Turnstile): void {
  app.decorateRequest('caller');
  for (const [name, route] of Object.entries(ROUTES) as [RouteName, Route][]) {
    // `Handlers` ties each handler to the schemas that have checked its request by the time that it runs.
    const handle = HANDLERS[name] as (context: Context, call: object) => unknown;
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: schemaOf(name, route),
      // Before the body is read, so that a stranger cannot make the server buffer anything.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        if (CATCH_UP.has(name) && !(request.query as { staff?: string }).staff) await turnstile('catchUp');
        if (route.open) return;
        request.caller = await authenticate(context, /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
      },
      async handler(request, reply) {
        const { caller, params, query, body, ip } = request;
        const call = {
          caller,
          params,
          query,
          body,
          ip,
          readUpload: (maxBytes: number) => readUpload(request, maxBytes),
        };
        const result = await handle(context, call);
        if (route.jpeg) return reply.type('image/jpeg').send(result);
        return route.response ? result : reply.code(204).send();
      },
    });
  }
}
