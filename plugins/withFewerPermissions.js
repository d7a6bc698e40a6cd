const { withAndroidManifest, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const ANDROID_9 = '28';

/** expo-notifications asks for the push entitlement, which the timers' local notifications do not need. */
const withoutPush = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-image-picker refuses to take a photo without this permission, but only up to Android 9. */
const withStorageOnOldAndroid = config =>
  withAndroidManifest(config, mod => {
    const { $: permission } = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission['android:maxSdkVersion'] = ANDROID_9;
    permission['tools:replace'] = 'android:maxSdkVersion';
    return mod;
  });

module.exports = config => withPlugins(config, [withoutPush, withStorageOnOldAndroid]);
