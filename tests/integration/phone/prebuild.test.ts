import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getStateFromPath, findFocusedRoute } from '@react-navigation/core';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { linking } from '@/navigation/linking';

jest.mock('@/services/incoming/incoming', () => require('@/services/incoming/incoming.web'));

const project = mkdtempSync(path.join(tmpdir(), 'recipe-library-prebuild-'));
const MAIN = 'android/app/src/main';
const read = file => readFileSync(path.join(project, file), 'utf8');
const readPlist = file => plist.parse(read(`ios/${file}`));
const named = entry => entry.$['android:name'].replace('android.permission.', '');
const node = (...args) =>
  execFileSync(process.execPath, args, {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

let manifest, activity, info;

beforeAll(async () => {
  for (const file of ['app.config.ts', 'package.json', 'plugins', 'src/assets'])
    cpSync(file, path.join(project, file), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  node('node_modules/expo/bin/cli', 'prebuild', '--no-install');
  ({ manifest } = await XML.parseXMLAsync(read(`${MAIN}/AndroidManifest.xml`)));
  activity = manifest.application[0].activity[0];
  info = readPlist('RecipeLibrary/Info.plist');
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

/** The screen and parameters that the app makes of a link. */
function destination(link) {
  const { name, params } = findFocusedRoute(
    getStateFromPath(link.replace(linking.prefixes[0], ''), linking.config),
  );
  return { screen: name, ...params };
}
const VOICE_DESTINATIONS = [
  { screen: 'RecipeByName', name: 'X' },
  { screen: 'Library', q: 'X' },
  { screen: 'Timers', minutes: 'X' },
];

test('Android asks for what the app uses, and blocks what libraries add', () => {
  const permissions = manifest['uses-permission'];
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(entry => [named(entry), entry.$['android:maxSdkVersion']].join(' ').trim())).toEqual([
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE 28',
  ]);
  expect(permissions.map(named)).toEqual(expect.arrayContaining(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE']));
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
});

test('iOS gives a reason of ours for each permission, and has no push entitlement', () => {
  const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('recipes'),
    NSLocalNetworkUsageDescription: expect.stringContaining('server'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('recipes'),
  });
  expect(Object.keys(readPlist('RecipeLibrary/RecipeLibrary.entitlements')).sort()).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
});

test('Android takes links, shared text and recipe files', () => {
  const handled = activity['intent-filter'].flatMap(({ action, data = [] }) =>
    data.map(({ $ }) => [named(action[0]).split('.').pop(), ...Object.values($)].join(' ')),
  );
  expect(handled).toEqual(
    expect.arrayContaining([
      'VIEW recipelibrary',
      'SEND text/plain',
      'VIEW content application/json',
      'VIEW content application/octet-stream * .recipehog.json',
    ]),
  );
  expect(activity.$['android:launchMode']).toBe('singleTask');
});

test('iOS takes links, shared pages and text, and recipe files', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('recipelibrary');
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(['public.json']);
  const { NSExtensionAttributes } = readPlist('ImportRecipe/ShareExtension-Info.plist').NSExtension;
  expect(NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    NSExtensionActivationSupportsText: true,
  });
  const groups = readPlist('ImportRecipe/ShareExtension.entitlements')[
    'com.apple.security.application-groups'
  ];
  expect(groups).toEqual([info.AppGroupIdentifier]);
});

test('both have their icons and splash', () => {
  const expected = [
    `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
    `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
    `${MAIN}/res/drawable-xxxhdpi/notification_icon.png`,
    `${MAIN}/res/drawable-xxxhdpi/splashscreen_logo.png`,
    'ios/RecipeLibrary/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/RecipeLibrary/Images.xcassets/SplashScreenLogo.imageset/image.png',
  ];
  expect(expected.filter(file => !existsSync(path.join(project, file)))).toEqual([]);
  expect(read(`${MAIN}/res/values-night/colors.xml`)).toContain('#141915');
});

test("Siri's intents are in the app's target, and their links lead to the right screens", () => {
  const sources = /PBXSourcesBuildPhase;[^}]*AppDelegate\.swift[^}]*/.exec(
    read('ios/RecipeLibrary.xcodeproj/project.pbxproj'),
  );
  expect(sources[0]).toContain('RecipeIntents.swift in Sources');
  const links = read('ios/RecipeLibrary/RecipeIntents.swift').match(/recipelibrary:[^"]*/g);
  expect(links.map(link => destination(`${link}X`))).toEqual(VOICE_DESTINATIONS);
});

test("Android's shortcuts are declared with their resources, and their links lead to the right screens", async () => {
  expect(activity['meta-data'].map(({ $ }) => $['android:resource'])).toEqual(['@xml/shortcuts']);
  const xml = read(`${MAIN}/res/xml/shortcuts.xml`);
  for (const [, name] of xml.matchAll(/"@(?:string|array)\/(\w+)"/g))
    expect(read(`${MAIN}/res/values/shortcuts.xml`)).toContain(`name="${name}"`);

  const { shortcuts }: any = await XML.parseXMLAsync(xml);
  const spoken = shortcuts.capability.map(({ intent: [{ parameter, 'url-template': template }] }) => {
    const key = parameter[0].$['android:key'];
    return template[0].$['android:value'].replace(`{?${key}}`, `?${key}=X`);
  });
  expect(spoken.map(destination)).toEqual(VOICE_DESTINATIONS);

  const tapped = shortcuts.shortcut.map(({ intent }) => intent[0].$);
  expect(
    tapped.map(intent => [intent['android:targetClass'], destination(intent['android:data']).screen]),
  ).toEqual([
    ['app.recipelibrary.MainActivity', 'Import'],
    ['app.recipelibrary.MainActivity', 'Timers'],
  ]);
});

test('autolinking finds the native modules, although they are devDependencies', () => {
  cpSync('package.json', path.join(project, 'package.json'));
  const ask = (...args) =>
    JSON.parse(node('node_modules/expo/bin/autolinking', ...args, '-p', 'ios', '--json'));
  expect(ask('resolve').modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo-sqlite', 'expo-share-intent', 'expo-notifications']),
  );
  expect(Object.keys(ask('react-native-config').dependencies)).toContain(
    '@react-native-ml-kit/text-recognition',
  );
});
