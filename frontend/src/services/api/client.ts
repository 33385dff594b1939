import { errorBodySchema, ERRORS } from '@campus/domain/contract/errors';
import { API_PREFIX, type ReplyOf, type Route } from '@campus/domain/contract/route';
import { ROUTES, type RouteName, type Routes } from '@campus/domain/contract/routes';
import { REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '@campus/domain/rules/delivery';
import type { Session } from '@campus/domain/schemas/account';
import { tolerant } from '@campus/domain/schemas/tolerance';
import axios, { type AxiosResponse } from 'axios';
import type * as z from 'zod';
import { NetworkFailure, Refused, ServerFailure } from './failures';

/** A Blob in a browser, and a reference to a file on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

type Input<R, Part extends string> = R extends Record<Part, infer Schema> ? z.input<Schema> : never;

type CallOptions<R extends Route> = {
  query?: Input<R, 'query'> | (R extends { query: unknown } ? Record<string, string | number | undefined> : never);
  body?: Input<R, 'body'>;
  file?: R extends { upload: true } ? FilePart : never;
  onProgress?: (fraction: number) => void;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Refuses to go out under any other account. */
  asUser?: string;
} & (R extends { params: unknown } ? { params: Input<R, 'params'> } : { params?: never });

type CallArguments<R extends Route> = R extends { params: unknown } ? [CallOptions<R>] : [CallOptions<R>?];

export type Api = <Name extends RouteName>(
  name: Name,
  ...options: CallArguments<Routes[Name]>
) => Promise<ReplyOf<Routes[Name]>>;

interface AnyOptions extends Omit<CallOptions<Route>, 'params' | 'query' | 'body' | 'file'> {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: FilePart;
}

interface ApiSetup {
  serverUrl: string;
  session: () => Session | null | undefined;
  onSessionRefused: (token: string) => void;
}

const UNREACHABLE = 'The server could not be reached. Check your connection and try again.';
const TIMED_OUT = 'The server took too long to answer. Try again.';

export function routeUrl(serverUrl: string, route: Route, params: Record<string, string> = {}): string {
  return (
    serverUrl + API_PREFIX + route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))
  );
}

function multipart(file: FilePart): FormData {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

/** Only a reply in the contract's own shape counts: a captive portal can answer anything, even 200. */
function readReply(route: Route, { status, data }: AxiosResponse<unknown>): unknown {
  if (status === 204 && !route.response) return undefined;
  const reply = status < 300 && route.response ? tolerant(route.response).safeParse(data) : undefined;
  if (reply?.success) return reply.data;

  const error = errorBodySchema.safeParse(data).data?.error;
  if (!error) throw new NetworkFailure(UNREACHABLE);
  throw status >= 500 || status === 429 ? new ServerFailure(error.message) : new Refused(error.code, error.message);
}

export function createApi({ serverUrl, session, onSessionRefused }: ApiSetup): Api {
  async function call(name: RouteName, options: AnyOptions = {}): Promise<unknown> {
    const route: Route = ROUTES[name];
    const { file, onProgress, asUser } = options;
    const signedIn = session();
    if (asUser && asUser !== signedIn?.user.id) throw new Refused('no_session', ERRORS.no_session[1]);

    const response = await axios
      .request<unknown>({
        method: route.method,
        url: routeUrl(serverUrl, route, options.params),
        params: options.query,
        data: file ? multipart(file) : options.body,
        headers: {
          Authorization: signedIn && !route.open ? `Bearer ${signedIn.token}` : undefined,
          // Without this, axios labels a phone's upload and an empty POST as URL-encoded.
          'Content-Type': file ? 'multipart/form-data' : options.body ? 'application/json' : false,
        },
        timeout: options.timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        signal: options.signal,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
        transitional: { clarifyTimeoutError: true },
        validateStatus: null,
      })
      .catch((error: unknown) => {
        throw new NetworkFailure(axios.isAxiosError(error) && error.code === 'ETIMEDOUT' ? TIMED_OUT : UNREACHABLE);
      });

    try {
      return readReply(route, response);
    } catch (error) {
      if (signedIn && error instanceof Refused && error.code === 'no_session') onSessionRefused(signedIn.token);
      throw error;
    }
  }
  return call as Api;
}
