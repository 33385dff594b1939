import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const BRAND = '#2D5AF0';
const appId = process.env.APP_ID ?? 'org.campussafety.app';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const server = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost');
/** Verified links and passkeys both need the server to vouch for the app over HTTPS. */
const linkedHost = server.protocol === 'https:' ? server.hostname : undefined;

const whileEscorted =
  'During a virtual escort, your location is shared with campus security even while the screen is off. This can sharply reduce battery life.';

const config: ExpoConfig = {
  name: 'Campus Safety',
  slug: 'campus-safety',
  version,
  scheme: 'campussafety',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkedHost ? [`applinks:${linkedHost}`, `webcredentials:${linkedHost}`] : undefined,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      LSApplicationQueriesSchemes: ['twitter', 'fb'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // Unsent reports and check-in history must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    // Without one of these Android may deliver "Are you safe?" minutes late. The first is for Android 12.
    permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'].map((name) => `android.permission.${name}`),
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkedHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkedHost }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    // iOS 27 stops an app at launch if it has no scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND }],
    [
      'expo-camera',
      {
        cameraPermission: 'Take photos for a report. The flash stays off.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: 'Choose photos for a report.', microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location tells security where a report comes from.',
        locationAlwaysAndWhenInUsePermission: whileEscorted,
        locationAlwaysPermission: whileEscorted,
        // The library links CoreMotion regardless, and the App Store refuses such a build with no string.
        motionUsagePermission: 'Campus Safety does not read your motion activity. Its location library can ask for it.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND,
        sounds: ['./assets/are_you_safe.wav', './assets/escort_alarm.wav'],
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    './plugins/withBackgroundService',
    './plugins/withSocialAppQueries',
    './plugins/withoutBackups',
    'expo-background-task',
    'expo-mail-composer',
  ],
};

export default config;
