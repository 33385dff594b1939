import type { FastifyInstance } from 'fastify';
import { ping } from '../repository/housekeeping';
import type { Context } from '../services/context';

export function registerHealth(app: FastifyInstance, { db }: Context): void {
  app.get('/health', async (_request, reply) => {
    await ping(db);
    return reply.code(204).header('cache-control', 'no-store').send();
  });
}
