import type { Server as HttpServer } from 'node:http';
import { Refusal } from '@campus/domain/contract/errors';
import type { ClientEvents, ServerEvents } from '@campus/domain/contract/events';
import { desksOf } from '@campus/domain/rules/access';
import { LIMITS } from '@campus/domain/rules/limits';
import { Server, type Socket } from 'socket.io';
import type { Turnstile } from '../gateways/turnstile';
import { membershipsOf } from '../repository/members';
import { rooms, type Context, type Realtime } from '../services/context';
import { authenticate, resumeSession } from '../services/account/sessions';
import { linkServers } from './postgresLink';

interface BetweenServers {
  refreshAccess: (userId: string, changedOrgId: string | null) => void;
}

interface Identity {
  userId: string;
  sessionId: string;
  /** Set between the handshake and the connection. */
  admission?: { rooms: string[]; accessChanges: number };
}

type Client = Socket<ClientEvents, ServerEvents, BetweenServers, Identity>;

export interface Sockets extends Realtime {
  open(): Promise<void>;
  /** Clients take this for a lost connection, and keep trying to come back. */
  dropClients(): void;
  close(): Promise<void>;
}

function answerProbe(answer: unknown): void {
  if (typeof answer === 'function') (answer as () => void)();
}

async function roomsOf({ db }: Context, userId: string): Promise<string[]> {
  const memberships = await membershipsOf(db, userId);
  return [
    rooms.user(userId),
    ...memberships.flatMap(({ orgId, role }) => [
      rooms.org(orgId),
      ...desksOf(role).map((desk) => rooms.desk(orgId, desk)),
    ]),
  ];
}

/** The context comes late because it holds these sockets. */
export function createSockets(httpServer: HttpServer, turnstile: Turnstile, getContext: () => Context): Sockets {
  const io = new Server<ClientEvents, ServerEvents, BetweenServers, Identity>({
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketPayloadBytes,
    allowRequest({ socket }, allow) {
      // Until the upgrade nothing else listens, and a phone that hangs up would end the process.
      if (socket.listenerCount('error') === 0) socket.on('error', () => undefined);
      void turnstile('socket').then(() => allow(null, true));
    },
  });
  let unlink: (() => Promise<void>) | undefined;
  let accessChanges = 0;
  let rechecks = Promise.resolve();

  /** A closed transport makes the client try again, where a refusal or a disconnect would stop it for good. */
  function dropForRetry(socket: Client, err: unknown): void {
    getContext().log.error({ err }, 'socket access not checked');
    socket.conn.close();
  }

  /** One at a time, so that an older answer never overwrites a newer one. */
  function recheck(socket: Client): Promise<void> {
    const apply = async (): Promise<void> => {
      if (!(await resumeSession(getContext(), socket.data.sessionId))) return void socket.disconnect(true);
      const allowed = await roomsOf(getContext(), socket.data.userId);
      for (const room of socket.rooms) if (room !== socket.id && !allowed.includes(room)) await socket.leave(room);
      await socket.join(allowed);
    };
    rechecks = rechecks.then(apply).catch((err: unknown) => dropForRetry(socket, err));
    return rechecks;
  }

  async function refreshHere(userId: string, changedOrgId: string | null): Promise<void> {
    accessChanges += 1;
    for (const id of [...(io.sockets.adapter.rooms.get(rooms.user(userId)) ?? [])]) {
      const socket = io.sockets.sockets.get(id);
      if (!socket) continue;
      await recheck(socket);
      if (changedOrgId) socket.emit('membership:changed', { orgId: changedOrgId });
    }
  }

  async function admit(socket: Client): Promise<void> {
    const changesBefore = accessChanges;
    const { id: userId, sessionId } = await authenticate(getContext(), socket.handshake.auth.token);
    socket.data = {
      userId,
      sessionId,
      admission: { rooms: await roomsOf(getContext(), userId), accessChanges: changesBefore },
    };
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        if (error instanceof Refusal) next(Object.assign(new Error(error.message), { data: { code: error.code } }));
        else dropForRetry(socket, error);
      },
    );
  });
  io.on('connection', (socket) => {
    const { admission, ...identity } = socket.data;
    socket.data = identity;
    socket.on('probe', answerProbe);
    void socket.join(admission?.rooms ?? []);
    // A change during the handshake found this socket in no room yet.
    if (admission?.accessChanges !== accessChanges) void recheck(socket);
  });
  io.on('refreshAccess', (userId, changedOrgId) => void refreshHere(userId, changedOrgId));

  return {
    emit: (to, name, payload) => void (io as Server).to(to).emit(name as string, payload),
    refreshAccess(userId, changedOrgId) {
      if (unlink) io.serverSideEmit('refreshAccess', userId, changedOrgId ?? null);
      return refreshHere(userId, changedOrgId ?? null);
    },
    async open() {
      const { settings, log } = getContext();
      if (settings.DATABASE_URL) unlink = await linkServers(io, settings.DATABASE_URL, log);
      io.attach(httpServer);
      // The first HTTP request would otherwise be held for as long as the phone stays connected.
      io.engine.on('connection', (connection: { request: unknown }) => (connection.request = null));
    },
    dropClients: () => void io.engine.close(),
    async close() {
      await io.sockets.adapter.close();
      await unlink?.();
    },
  };
}
