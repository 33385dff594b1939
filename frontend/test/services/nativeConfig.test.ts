import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { CHANNELS } from '@/services/notifications/channels';

let android, ios, plugins;

beforeAll(() => {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://safety.example.edu',
  };
  const config = execSync('npx expo config --type introspect --json', { cwd: 'frontend', env, encoding: 'utf8' });
  ({ android, ios } = JSON.parse(config)._internal.modResults);
  ({ plugins } = JSON.parse(config));
});

it('asks Android for the camera, background location and exact alarms, and strikes out the microphone and storage', () => {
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
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(named(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('gives the background library’s service a type with no time limit, and the reason that the store reviews', () => {
  const library = readFileSync('node_modules/react-native-background-actions/android/src/main/AndroidManifest.xml');
  const [, pack, name] = /package="([^"]+)".*<service android:name="([^"]+)"/s.exec(String(library));
  expect(android.manifest.manifest.application[0].service.filter(({ $ }) => $['android:name'] === pack + name)).toEqual(
    [
      {
        $: { 'android:name': pack + name, 'android:exported': 'false', 'android:foregroundServiceType': 'specialUse' },
        property: [
          {
            $: {
              'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
              'android:value': expect.stringContaining('on duty'),
            },
          },
        ],
      },
    ],
  );
  // The library refuses to start without the drawable that this icon becomes.
  expect(JSON.stringify(android.manifest)).toContain('@drawable/notification_icon');
});

it('gives iOS reasons for the camera, photos, location and the linked motion library, and warns of the battery', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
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

it('declares the scene that iOS 27 requires', () => {
  const { UIWindowSceneSessionRoleApplication } = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  expect(UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: expect.stringContaining('ExpoAppSceneDelegate') },
  ]);
});

it('claims the server’s links and passkeys', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:safety.example.edu',
    'webcredentials:safety.example.edu',
  ]);
  const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
  expect(filters.filter(({ $ }) => $?.['android:autoVerify'] === 'true')).toMatchObject([
    { data: [{ $: { 'android:scheme': 'https', 'android:host': 'safety.example.edu' } }] },
  ]);
});

it('lets urgent notices through a Focus, and bundles each alarm sound under a name that Android accepts', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  const [, { sounds }] = plugins.find(([name]) => name === 'expo-notifications');
  const used = Object.values(CHANNELS).flatMap(({ alarmSound }) => (alarmSound ? `./assets/${alarmSound}` : []));
  expect(sounds.toSorted()).toEqual(used.sort());
  for (const sound of sounds) {
    expect(sound).toMatch(/\/[a-z_]+\.wav$/);
    expect(existsSync(`frontend/${sound}`)).toBe(true);
  }
});
