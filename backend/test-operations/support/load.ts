import { Agent, request } from 'node:http';
import { API_PREFIX } from '@campus/domain/contract/route';

export interface Call {
  url: string;
  path: string;
  token?: string;
  /** Makes it a POST. */
  body?: unknown;
  headers?: Record<string, string>;
  /** By default, connections are kept and shared. False opens one for this call alone. */
  agent?: Agent | false;
}

const shared = new Agent({ keepAlive: true, maxFreeSockets: 1024 });

/** Calls the API at a fraction of the cost of `fetch`, so that the server is what limits a load. Throws on a refusal. */
export function send({ url, path, token, body, headers, agent = shared }: Call): Promise<string> {
  const options = {
    agent,
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  };
  return new Promise((resolve, reject) => {
    request(url + API_PREFIX + path, options, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('error', reject).on('end', () => {
        if (response.statusCode! < 300) resolve(text);
        else reject(new Error(`${path}: ${response.statusCode} ${text}`));
      });
    })
      .on('error', reject)
      .end(body instanceof Buffer || body === undefined ? body : JSON.stringify(body));
  });
}

/** Does `work` `count` times, `width` at a time. */
export async function inParallel(count: number, width: number, work: (index: number) => unknown): Promise<void> {
  let next = 0;
  await Promise.all(
    Array.from({ length: width }, async () => {
      while (next < count) await work(next++);
    }),
  );
}
