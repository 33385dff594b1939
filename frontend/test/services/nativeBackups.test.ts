import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

let copy;
const generated = (path) => readFileSync(join(copy, 'frontend', path), 'utf8');

/** Generates both native projects, in a copy that still finds the installed packages. */
beforeAll(() => {
  mkdirSync('.cache', { recursive: true });
  copy = mkdtempSync(resolve('.cache/prebuild-'));
  const inputs = ['app.config.ts', 'package.json', 'plugins', 'assets', 'public'].map((name) => `frontend/${name}`);
  for (const path of ['package.json', ...inputs]) cpSync(path, join(copy, path), { recursive: true });
  const template = resolve('node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: join(copy, 'frontend'),
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

it('keeps the documents and the records out of iCloud, from each launch on', () => {
  expect(generated('ios/CampusSafety/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
  );
  expect(generated('ios/CampusSafety/Info.plist')).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});

it('keeps everything out of Android’s cloud backup, and out of its transfer to a new phone', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  const name = manifest.match(/android:dataExtractionRules="@xml\/(\w+)"/)?.[1];
  const rules = generated(`android/app/src/main/res/xml/${name}.xml`);
  for (const way of ['cloud-backup', 'device-transfer'])
    for (const domain of ['root', 'file', 'database', 'sharedpref'])
      expect(rules).toMatch(new RegExp(`<${way}>.*<exclude domain="${domain}" path="."/>.*</${way}>`, 's'));
});
