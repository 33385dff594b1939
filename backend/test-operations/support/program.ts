import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { readSettings } from '../../src/config/settings';
import { openStore } from '../../src/database/connection';
import type { Db } from '../../src/database/tables';
import { apiClient, connectSocket, until } from '../../test/support/client';
import type { Mailbox } from '../../test/support/mailbox';
import type { TestUser } from '../../test/support/testServer';
import { atCleanUp, launch, tempFolder } from './processes';

type Env = Record<string, string>;

interface ProgramOptions {
  env?: Env;
  mailbox?: Mailbox;
  /** What to run in place of the checkout's own build. */
  command?: string[];
}

export const BUILT_PROGRAM = [process.execPath, fileURLToPath(new URL('../../../dist/cli.mjs', import.meta.url))];

/** None of the developer's own settings reaches the program. */
function launchProgram(args: string[], env: Env, command = BUILT_PROGRAM) {
  const { PATH, NODE_OPTIONS } = process.env;
  return launch([...command, ...args], { env: { PATH, NODE_OPTIONS, PORT: '0', ...env } });
}

/** Runs a command of the built program to its end. */
export async function runProgram(args: string[], env: Env) {
  const running = launchProgram(args, env);
  return { code: await running.exited, stdout: running.stdout, stderr: running.stderr };
}

/** A second connection to a program's database. */
export async function openDb(env: Env): Promise<Db> {
  const { db } = await openStore(readSettings(env));
  atCleanUp(() => db.destroy());
  return db;
}

/** Starts the built program as a process of its own. Its `env` starts another on the same data. */
export async function startProgram({ mailbox, command, ...options }: ProgramOptions = {}) {
  const env: Env = { ...(mailbox && { SMTP_URL: mailbox.url }), ...options.env };
  env.DATA_DIR ??= tempFolder();
  const running = launchProgram(['serve'], env, command);
  const printedCodes = new Map<string, string>();
  createInterface(running.child.stdout!).on('line', (line) => {
    const [, email, code] = /^Sign-in code for (.+): (\d{6})$/.exec(line) ?? [];
    if (code) printedCodes.set(email, code);
  });
  const url = await until(() => {
    if (running.child.exitCode !== null) throw new Error(`The program did not start: ${running.stderr}`);
    return running.stdout.includes('is running at') ? /listening at (http[^"]+)/.exec(running.stderr)?.[1] : undefined;
  }, 'the program to start');
  const signedOut = apiClient(url);

  const codeFor = (email: string) =>
    until(
      () => printedCodes.get(email) ?? mailbox?.mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0],
      'a sign-in code',
    );

  /** The same person, at this process. */
  function as({ token, user }: Pick<TestUser, 'token' | 'user'>): TestUser {
    async function connect() {
      const socket = await connectSocket(url, token);
      atCleanUp(socket.close);
      return socket;
    }
    return { ...apiClient(url, token), token, user, connect };
  }

  async function signIn(email: string): Promise<TestUser> {
    await signedOut.call('requestCode', { body: { email } });
    return as(await signedOut.call('verifyCode', { body: { email, code: await codeFor(email) } }));
  }

  return Object.assign(running, { url, env, signedOut, codeFor, as, signIn });
}
