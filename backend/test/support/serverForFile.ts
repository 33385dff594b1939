import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** One server for all the tests of the calling file. */
export async function serverForFile(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
