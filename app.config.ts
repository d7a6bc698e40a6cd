import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.recipelibrary';
const GREEN = '#17633A';
const GROUND = { light: '#FAFBF4', dark: '#141915' };

const cameraPermission = 'The camera photographs recipes to import, and your dishes.';
const photosPermission = 'Choose pictures of recipes to import, or of your dishes.';

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  // Lets a timer ring through a Focus.
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  infoPlist: {
    NSLocalNetworkUsageDescription: 'Imports and sync use your own server, which may be on this network.',
    // iOS knows a file by its last extension only, so a .recipehog.json is any JSON file.
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Recipe file',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ['public.json'],
      },
    ],
    LSSupportsOpeningDocumentsInPlace: false,
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  adaptiveIcon: {
    foregroundImage: './src/assets/adaptive-icon.png',
    monochromeImage: './src/assets/monochrome-icon.png',
    backgroundColor: GREEN,
  },
  permissions: ['SCHEDULE_EXACT_ALARM'],
  // The template and libraries ask for these. The system's pickers need no storage access, and nothing is pushed.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  intentFilters: [
    { scheme: 'content', mimeType: 'application/json' },
    // Some apps give every attachment this type, and then only the name tells.
    { scheme: 'content', mimeType: 'application/octet-stream', host: '*', pathSuffix: '.recipehog.json' },
  ].map(data => ({ action: 'VIEW', category: ['DEFAULT'], data })),
};

const config: ExpoConfig = {
  name: 'Recipe Library',
  slug: 'recipe-library',
  version,
  scheme: 'recipelibrary',
  icon: './src/assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios,
  android,
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    // The first plugin listed is the last to edit a file.
    './plugins/withFewerPermissions',
    './plugins/withSiriIntents',
    './plugins/withAndroidShortcuts',
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: GROUND.light,
        dark: { backgroundColor: GROUND.dark },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-share-intent',
      {
        iosShareExtensionName: 'Import Recipe',
        iosActivationRules: {
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsText: true,
        },
        androidIntentFilters: ['text/plain'],
      },
    ],
    [
      'expo-build-properties',
      // Android refuses plain http unless told, and a server at home often has nothing else.
      { android: { usesCleartextTraffic: process.env.EXPO_PUBLIC_API_URL?.startsWith('http:') === true } },
    ],
  ],
};

export default config;
