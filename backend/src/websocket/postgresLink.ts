import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Server } from 'socket.io';
import { openPool } from '../database/connection';

/**
 * Carries events between servers, and resolves once this one is listening. Events sent while its LISTEN connection
 * is down never arrive, so when that returns, every client here is made to reconnect, and so to refetch.
 */
export async function linkServers(
  io: Server,
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const pool = openPool(databaseUrl, 4);
  await new Promise<void>((listening) => {
    const catchUp = (): void => {
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      listening();
    };
    pool.on('connect', (client) => {
      // The adapter has no events of its own. Its connection is the one that it asks for notifications.
      (client as NodeJS.EventEmitter).on('newListener', (event) => {
        if (event !== 'notification') return;
        // The adapter never hands a dead connection back, which would use up the pool.
        client.once('end', () => client.release(true));
        // Queues behind the adapter's LISTEN.
        setImmediate(() => void client.query('select 1').then(catchUp, () => undefined));
      });
    });
    io.adapter(createAdapter(pool, { errorHandler: (err) => log.error({ err }, 'event not passed between servers') }));
  });
  return () => pool.end();
}
