import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { User } from '@campus/domain/schemas/account';
import { startApp } from '../../src/app';
import { readSettings, type Settings } from '../../src/config/settings';
import { apiClient, connectSocket, type Api, type RecordingSocket } from './client';
import { startMailbox } from './mailbox';
import { createTestDatabase } from './postgres';

const privacyFile = resolve('docs/privacy.md');

export interface TestServerOptions {
  webRoot?: string;
  /** Sends mail to a local SMTP server, which fills `mails`. */
  smtp?: boolean;
  /** Defaults to `TEST_STORE`, else SQLite. */
  store?: 'sqlite' | 'postgres';
  env?: Record<string, string>;
  liftRateLimits?: boolean;
  /** Fills the empty store before the server first opens it. */
  prepare?: (settings: Settings) => Promise<void>;
}

export interface TestUser extends Api {
  token: string;
  user: User;
  connect(): Promise<RecordingSocket>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the real app in this process, on a free loopback port and a store of its own. */
export async function startTestServer({ webRoot, smtp, store, env, liftRateLimits, prepare }: TestServerOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'campus-safety-test-'));
  const mailbox = smtp ? await startMailbox() : undefined;
  const database = (store ?? process.env.TEST_STORE) === 'postgres' ? await createTestDatabase() : undefined;
  const mails = mailbox?.mails ?? [];
  const printed: string[] = [];
  const logs: string[] = [];
  const sockets: RecordingSocket[] = [];
  let offsetMs = 0;
  const clock = { now: () => Date.now() + offsetMs };

  const logStream = {
    write(line: string) {
      logs.push(line);
      if (line.includes('"request failed"') || line.includes('"job failed')) process.stderr.write(line);
    },
  };
  const settingsFor = (port: number) =>
    readSettings({
      DATA_DIR: dataDir,
      DATABASE_URL: database?.url,
      SMTP_URL: mailbox?.url,
      ...env,
      PORT: String(port),
    });
  const start = (port: number) => {
    const settings = settingsFor(port);
    return startApp({
      settings,
      webRoot,
      privacyFile,
      clock,
      liftRateLimits,
      logStream,
      print: (line) => printed.push(line),
    });
  };
  await prepare?.(settingsFor(0));
  let app = await start(Number(env?.PORT ?? 0));
  const url = `http://localhost:${app.port}`;
  const signedOut = apiClient(url);

  /** The latest code sent to this address. */
  function codeFor(email: string): string {
    const address = email.trim().toLowerCase();
    const text = mailbox
      ? mails.findLast(({ to, subject }) => to === address && subject.includes('sign-in code'))?.text
      : printed.findLast((line) => line.startsWith(`Sign-in code for ${address}: `))?.slice(-6);
    const code = text?.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was sent to ${address}`);
    return code;
  }

  async function signIn(email: string, displayName?: string): Promise<TestUser> {
    await signedOut.call('requestCode', { body: { email } });
    const { token, user } = await signedOut.call('verifyCode', { body: { email, code: codeFor(email) } });
    const api = apiClient(url, token);
    return {
      ...api,
      token,
      user: displayName ? await api.call('updateMe', { body: { displayName } }) : user,
      async connect() {
        const socket = await connectSocket(url, token);
        sockets.push(socket);
        return socket;
      },
    };
  }

  return {
    url,
    clock,
    dataDir,
    databaseUrl: database?.url,
    mails,
    mailbox,
    printed,
    logs,
    signedOut,
    codeFor,
    signIn,
    get db() {
      return app.context.db;
    },
    /** Moves the clock, which otherwise runs with real time, then runs what has fallen due. */
    async advance(ms: number) {
      offsetMs += ms;
      await app.runDueJobs();
    },
    /** Comes back on the same port and data, after `downMs` by the clock. */
    async restart(downMs = 0) {
      await app.stop();
      offsetMs += downMs;
      app = await start(app.port);
    },
    async stop() {
      for (const socket of sockets) socket.close();
      await app.stop();
      await mailbox?.stop();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
