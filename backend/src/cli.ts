#!/usr/bin/env node
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { version } from '../../package.json';
import { startApp } from './app';
import { readSettings, SETTING_NAMES, StartupError } from './config/settings';
import { backup } from './operations/backup';
import { restore } from './operations/restore';
import { seedDemoCampus } from './operations/demoCampus';

const HELP = `Usage: campus-safety COMMAND

  serve          Serve the API and the web app
  demo           Serve a made-up campus to this machine only, and keep nothing
  backup FILE    Save the database and photos to a new file, also while serving
  restore FILE   Fill an empty DATA_DIR from a backup
  --help         Show this text
  --version      Show the version

Settings come from the environment:
${SETTING_NAMES.map((name) => `  ${name}`).join('\n')}`;

const builtWebApp = fileURLToPath(new URL('web', import.meta.url));
const webRoot = existsSync(builtWebApp) ? builtWebApp : undefined;
const privacyFile = fileURLToPath(new URL('../docs/privacy.md', import.meta.url));

function stopOnSignal(running: { stop(): Promise<void> }): void {
  let stopping: Promise<void> | undefined;
  // npm passes on a Ctrl-C that the terminal has already sent, so a signal may come twice.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= running.stop().then(() => process.exit(0))));
}

async function serve(): Promise<void> {
  const app = await startApp({ settings: readSettings(process.env), webRoot, privacyFile });
  stopOnSignal(app);
  console.log(`Campus Safety is running at ${app.context.publicUrl()}`);
  if (!app.context.mailer) console.log('SMTP_URL is not set, so no mail is sent and sign-in codes appear here.');
}

async function demo(): Promise<void> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'campus-safety-demo-'));
  process.on('exit', () => rmSync(DATA_DIR, { recursive: true, force: true }));
  // No other setting is read, so the demo cannot touch a real database or mail server.
  const app = await startApp({
    settings: readSettings({ PORT: process.env.PORT, DATA_DIR }),
    webRoot,
    privacyFile,
    inMemory: true,
  });
  stopOnSignal(app);
  const lines = await seedDemoCampus(app.context);
  console.log([`The demo is running at ${app.context.publicUrl()}`, ...lines].join('\n'));
}

async function main(args: string[]): Promise<void> {
  const [command, ...rest] = args;
  if (!command || args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (command === '--version') return console.log(version);
  if (command === 'serve' && rest.length === 0) return serve();
  if (command === 'demo' && rest.length === 0) return demo();
  if (command === 'backup' || command === 'restore') {
    const [file] = rest;
    if (!file || rest.length > 1) throw new StartupError(`Name one file: campus-safety ${command} FILE.`);
    return console.log(await { backup, restore }[command](readSettings(process.env), file));
  }
  throw new StartupError(`“${args.join(' ')}” is not a command. See campus-safety --help.`);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? `campus-safety: ${error.message}` : error);
  process.exitCode = 1;
});
