import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** `CHROMIUM_PATH`, or an installed Chromium, or else undefined, for Playwright's own. */
export function installedChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => path.join(folder, name)));
  return process.env.CHROMIUM_PATH ?? [...onPath, MAC_CHROME].find(file => existsSync(file));
}

export function browserOptions(): LaunchOptions {
  return { executablePath: installedChromium(), args: ['--disable-quic'] };
}
