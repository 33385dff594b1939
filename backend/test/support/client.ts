import { isDeepStrictEqual } from 'node:util';
import type { EventName, EventPayloads, ServerEvents } from '@campus/domain/contract/events';
import { API_PREFIX, type ReplyOf, type Route } from '@campus/domain/contract/route';
import { ROUTES, type RouteName, type Routes } from '@campus/domain/contract/routes';
import { io, type Socket } from 'socket.io-client';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Uint8Array | string;
}

export type Reply<Name extends RouteName> = Routes[Name] extends { jpeg: true } ? Buffer : ReplyOf<Routes[Name]>;

export interface Answer<Name extends RouteName> {
  status: number;
  body: (Reply<Name> extends undefined ? unknown : Reply<Name>) & { error?: { code: string; message: string } };
  headers: Headers;
}

export interface Api {
  /** Gives status and body, whatever they are. Throws only when a success does not match the contract. */
  request<Name extends RouteName>(name: Name, input?: Input): Promise<Answer<Name>>;
  /** Gives the body, and throws on a refusal. */
  call<Name extends RouteName>(name: Name, input?: Input): Promise<Reply<Name>>;
}

export interface RecordingSocket {
  socket: Socket<ServerEvents>;
  events: { name: EventName; payload: EventPayloads[EventName] }[];
  /** The payloads of this name so far. */
  received<Name extends EventName>(name: Name): EventPayloads[Name][];
  /** The first matching payload, past or future. */
  waitFor<Name extends EventName>(
    name: Name,
    matches?: (payload: EventPayloads[Name]) => boolean,
  ): Promise<EventPayloads[Name]>;
  close(): void;
}

export async function until<T>(probe: () => T | Promise<T>, what = 'a condition'): Promise<NonNullable<T>> {
  for (const deadline = performance.now() + 30_000; performance.now() < deadline;) {
    const value = await probe();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  throw new Error(`Gave up waiting for ${what}`);
}

export function apiClient(url: string, token?: string): Api {
  async function request<Name extends RouteName>(name: Name, { params = {}, query = {}, body, file }: Input = {}) {
    const route: Route = ROUTES[name];
    const address = new URL(
      API_PREFIX + route.path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key] ?? '')),
      url,
    );
    for (const [key, value] of Object.entries(query)) if (value != null) address.searchParams.set(key, String(value));
    // No kept-alive connection, which a restart of the server would leave dead.
    const headers: Record<string, string> = { connection: 'close', ...(token && { authorization: `Bearer ${token}` }) };
    let content: FormData | string | undefined;
    if (file !== undefined) {
      // A server that refuses early and must then close would cut the upload off before its answer is read.
      delete headers.connection;
      content = new FormData();
      content.set('file', new Blob([Buffer.from(file)]), 'upload');
    } else if (body !== undefined) {
      headers['content-type'] = 'application/json';
      content = JSON.stringify(body);
    }

    const response = await fetch(address, { method: route.method, headers, body: content });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = isJson ? JSON.parse(bytes.toString()) : bytes.length > 0 ? bytes : undefined;
    if (response.ok && route.response && !isDeepStrictEqual(route.response.parse(reply), reply)) {
      throw new Error(`${name} sent fields outside its contract: ${bytes}`);
    }
    return { status: response.status, body: reply, headers: response.headers } as Answer<Name>;
  }

  return {
    request,
    async call<Name extends RouteName>(name: Name, input?: Input) {
      const { status, body } = await request(name, input);
      if (status >= 400)
        throw Object.assign(new Error(`${name}: ${status} ${JSON.stringify(body)}`), {
          status,
          code: body.error?.code,
        });
      return body as Reply<Name>;
    },
  };
}

export async function connectSocket(url: string, token: unknown): Promise<RecordingSocket> {
  const socket: Socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnectionDelay: 50 });
  const events: RecordingSocket['events'] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  }).catch((error) => {
    socket.close();
    throw error;
  });
  const received = <Name extends EventName>(name: Name) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload as EventPayloads[Name]);
  return {
    socket,
    events,
    received,
    waitFor: (name, matches = () => true) => until(() => received(name).find(matches), name),
    close: () => void socket.close(),
  };
}
