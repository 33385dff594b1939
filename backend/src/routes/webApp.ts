import { relative, sep } from 'node:path';
import { Refusal } from '@campus/domain/contract/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /^(_expo\/static|assets)\//;
/** The app's own paths have no file extension, so a missing script is a 404 and never a page. */
const NOT_A_SCREEN = /^\/(api|\.well-known|_expo|assets)(\/|$)|\.\w+$/;

export async function registerWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const hashed = HASHED_FILE.test(relative(root, file).replaceAll(sep, '/'));
        response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (root && ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(path))
      return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
}
