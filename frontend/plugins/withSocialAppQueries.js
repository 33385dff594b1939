const { withAndroidManifest } = require('expo/config-plugins');

const viewIntent = (scheme) => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': scheme } }],
});

/** Android hides other apps unless the manifest names them, and a check-in must know if X or Facebook is there. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest.queries = [...(manifest.queries ?? []), { intent: ['twitter', 'fb'].map(viewIntent) }];
    return mod;
  });
