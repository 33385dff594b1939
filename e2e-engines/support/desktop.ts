import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export type Desktop = Awaited<ReturnType<typeof startDesktop>>;

/** What one browser runs in: a screen, a speaker, a home folder and a bus of its own, and a proxy that lets nothing out. */
export async function startDesktop() {
  const home = await mkdtemp(join(tmpdir(), 'campus-safety-desktop-'));
  const env: NodeJS.ProcessEnv = {
    PATH: process.env.PATH,
    HOME: home,
    TMPDIR: home,
    XDG_RUNTIME_DIR: home,
    LANG: 'C.UTF-8',
    NO_AT_BRIDGE: '1',
  };
  const children: ChildProcess[] = [];

  function start(command: string, ...args: string[]) {
    // In a group of its own, so that whatever it starts ends with it.
    const child = spawn(command, args, { env, detached: true, stdio: ['ignore', 'pipe', 'ignore'] });
    child.stdout.resume();
    children.push(child);
    return child;
  }
  async function firstLineOf(command: string, ...args: string[]) {
    const child = start(command, ...args);
    await once(child, 'spawn');
    return String(await once(child.stdout, 'data')).trim();
  }

  env.DISPLAY = `:${await firstLineOf('Xvfb', '-displayfd', '1', '-screen', '0', '1280x1000x24', '-nolisten', 'tcp')}`;
  const bus = await firstLineOf('dbus-daemon', '--session', '--print-address');
  env.DBUS_SESSION_BUS_ADDRESS = env.DBUS_SYSTEM_BUS_ADDRESS = bus;

  start('pulseaudio', '-n', '--exit-idle-time=-1', '-L', 'module-null-sink', '-L', 'module-native-protocol-unix');

  const deadEnd = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(deadEnd, 'listening');

  return {
    start,
    run: (command: string, ...args: string[]) => promisify(execFile)(command, args, { env }),
    proxy: `127.0.0.1:${(deadEnd.address() as AddressInfo).port}`,
    async stop() {
      deadEnd.close();
      for (const child of children.reverse()) {
        if (child.exitCode !== null || child.signalCode !== null) continue;
        process.kill(-child.pid);
        await once(child, 'exit');
      }
      await rm(home, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
