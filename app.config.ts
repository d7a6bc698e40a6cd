import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Recipe Library',
  slug: 'recipe-library',
  version,
  scheme: 'recipelibrary',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.recipelibrary', supportsTablet: true },
  android: { package: 'app.recipelibrary' },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
