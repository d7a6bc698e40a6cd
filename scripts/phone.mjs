import { readFileSync, writeFileSync } from 'node:fs';
import { exitOnFailure, runExpo } from './run.mjs';
import { ensureInstalled } from './setUp.mjs';

const [platform, ...options] = process.argv.slice(2);

/** Prebuild adds Expo and React Native to `dependencies`, where every install of the server would fetch them. */
function generateNativeProject() {
  const manifest = readFileSync('package.json');
  try {
    runExpo(['prebuild', '--no-install', '--platform', platform]);
  } finally {
    writeFileSync('package.json', manifest);
  }
}

exitOnFailure(() => {
  ensureInstalled();
  generateNativeProject();
  runExpo([`run:${platform}`, ...options]);
});
