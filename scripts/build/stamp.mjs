import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { filesAt } from './files.mjs';

const STAMP_FILE = 'dist/sources.sha256';
const SOURCE_FOLDERS = ['src', 'server', 'public', 'scripts'];
const ROOT_SOURCE = /^\.env|\.(tsx?|js|json)$/;

/** Changes whenever a build would. File times cannot tell: a checkout or a deletion fools them. */
export function hashSources() {
  const hash = createHash('sha256');
  const places = [...readdirSync('.').filter(name => ROOT_SOURCE.test(name)), ...SOURCE_FOLDERS];
  for (const file of places.flatMap(filesAt)) hash.update(file).update(readFileSync(file));
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(String(inlined.sort())).digest('hex');
}

export function stampBuild(sourcesHash) {
  writeFileSync(STAMP_FILE, sourcesHash);
}

export function isBuildCurrent() {
  return existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === hashSources();
}
