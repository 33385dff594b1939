const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PURPOSE =
  'Keeps the connection to the campus safety server open while a report is unsent, for 30 minutes after a report or reply, and while security staff are on duty. The app uses no push service.';
// React Native takes a wake lock for the service, which the library does not ask for.
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'WAKE_LOCK'];

/**
 * Android 14 stops a foreground service that has no type, and react-native-background-actions gives its own none.
 * `dataSync` would end a shift after 6 hours from Android 15, and `specialUse` has no limit.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      {
        $: { 'android:name': SERVICE, 'android:exported': 'false', 'android:foregroundServiceType': 'specialUse' },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE', 'android:value': PURPOSE } }],
      },
    ];
    AndroidConfig.Permissions.ensurePermissions(
      mod.modResults,
      PERMISSIONS.map((name) => `android.permission.${name}`),
    );
    return mod;
  });
