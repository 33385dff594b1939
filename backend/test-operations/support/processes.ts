import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

export interface Running {
  child: ChildProcess;
  stdout: string;
  stderr: string;
  /** The exit code, or null after a signal that it did not handle. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const cleanUps: (() => unknown)[] = [];

export function atCleanUp(step: () => unknown): void {
  cleanUps.push(step);
}

/** Ends and removes all that was started or made since the last call, the latest first. */
export async function cleanUp(): Promise<void> {
  for (const step of cleanUps.splice(0).reverse()) await step();
}

export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'campus-safety-ops-'));
  atCleanUp(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function findOnPath(name: string): string | undefined {
  return [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'].map((dir) => join(dir, name)).find(existsSync);
}

export async function freePort(): Promise<number> {
  const probe = createServer();
  await new Promise<void>((resolve) => probe.listen(0, '127.0.0.1', resolve));
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

export function launch([command, ...args]: string[], options: SpawnOptions = {}): Running {
  const child = spawn(command, args, options);
  const running: Running = {
    child,
    stdout: '',
    stderr: '',
    exited: new Promise((resolve) => child.once('close', resolve)),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return running.exited;
    },
  };
  for (const stream of ['stdout', 'stderr'] as const)
    child[stream]?.setEncoding('utf8').on('data', (text) => (running[stream] += text));
  atCleanUp(() => running.stop('SIGKILL'));
  return running;
}

/** Resident memory in bytes, now or at its highest so far. Linux only. */
export function memoryOf({ child }: Running, field: 'VmRSS' | 'VmHWM'): number {
  return Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))?.[1]) * 1024;
}
