import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line for the app, without letting it contact anyone. */
export function expo(...args: string[]): void {
  execFileSync(process.execPath, [cli, ...args], {
    cwd: 'frontend',
    // `npm pack` reads a script's standard output as the tarball's name.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
}
