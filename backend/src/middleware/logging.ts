import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../config/settings';

export interface LogStream {
  write(line: string): void;
}

/** Only chosen fields are logged: a URL can hold a search, and a database error the row that it is about. */
export function loggerOptions({ LOG_LEVEL }: Settings, stream: LogStream): FastifyServerOptions['logger'] {
  return {
    level: LOG_LEVEL,
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}

export function registerRequestLog(app: FastifyInstance, { LOG_LEVEL }: Settings): void {
  if (LOG_LEVEL !== 'debug') return;
  app.addHook('onResponse', (request, reply, done) => {
    request.log.debug({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'request');
    done();
  });
}
