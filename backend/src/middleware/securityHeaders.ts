import type { OutgoingHttpHeaders } from 'node:http';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';

export async function registerSecurityHeaders(
  app: FastifyInstance,
  { PUBLIC_URL, MAP_TILE_URL }: Settings,
): Promise<void> {
  const secure = PUBLIC_URL?.startsWith('https:') ?? false;
  const tileHost = MAP_TILE_URL?.split('/', 3).join('/').replace('{s}', '*');
  await app.register(helmet, {
    global: false,
    strictTransportSecurity: secure && { includeSubDomains: false },
    // Tile servers may ask which site is calling. They never learn the path.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...(tileHost ? [tileHost] : [])],
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: ["'self'", PUBLIC_URL?.replace(/^http/, 'ws') ?? 'ws://localhost:*', 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        ...(secure && { upgradeInsecureRequests: [] }),
      },
    },
  });
  // The plugin would work the same headers out anew for every request.
  let headers: OutgoingHttpHeaders | undefined;
  app.addHook('onRequest', (_request, reply, done) => {
    if (!headers) {
      reply.helmet();
      headers = reply.raw.getHeaders();
    }
    reply.headers(headers);
    done();
  });
}
