const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RESOURCES = ['xml/shortcuts.xml', 'values/shortcuts.xml'];
const META_NAME = 'android.app.shortcuts';
// It defines the `queryPatterns` attribute. expo-notifications uses the same version.
const CORE_LIBRARY = "dependencies { implementation 'androidx.core:core:1.17.0' }";

const withResources = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      for (const resource of RESOURCES) {
        const source = await readFile(path.join(__dirname, 'android', resource), 'utf8');
        const target = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', resource);
        await mkdir(path.dirname(target), { recursive: true });
        await writeFile(target, source.replaceAll('APP_ID', mod.android.package));
      }
      return mod;
    },
  ]);

const withManifestEntry = config =>
  withAndroidManifest(config, mod => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(entry => entry.$['android:name'] !== META_NAME),
      { $: { 'android:name': META_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

const withCoreLibrary = config =>
  withAppBuildGradle(config, mod => {
    if (!mod.modResults.contents.includes(CORE_LIBRARY)) mod.modResults.contents += `\n${CORE_LIBRARY}\n`;
    return mod;
  });

/** Adds the Assistant's capabilities and the launcher's shortcuts, all of which follow the app's public links. */
module.exports = config => withPlugins(config, [withResources, withManifestEntry, withCoreLibrary]);
