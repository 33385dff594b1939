import { execSync } from 'node:child_process';
import { beforeAll, expect, it } from 'vitest';

let android, ios;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = execSync('npx expo config --type introspect --json', { cwd: 'frontend', env, encoding: 'utf8' });
  ({ android, ios } = JSON.parse(config)._internal.modResults);
});

it('asks Android for the camera and background location, and strikes out the microphone and storage', () => {
  const named = (removed) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(named(false)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  expect(named(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('asks iOS for the camera, photos and location alone, and warns of the battery', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('battery');
  expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(['fetch', 'location', 'processing']);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('lets a check-in see whether X and Facebook are installed', () => {
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(expect.arrayContaining(['twitter', 'fb']));
  expect(JSON.stringify(android.manifest.manifest.queries)).toMatch(/"twitter".*"fb"/);
});
