import { existsSync, readFileSync } from 'node:fs';
import { isBuildCurrent } from './build/stamp.mjs';
import { runNode, runNpm } from './run.mjs';

const packagesIn = file => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {});

function isInstallCurrent() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([folder, { version, optional }]) => folder === '' || optional || installed[folder]?.version === version,
  );
}

export function ensureInstalled() {
  if (isInstallCurrent()) return;
  console.error('Installing dependencies. The first time, this takes a few minutes.');
  // The flags undo what `npm install --global` or NODE_ENV=production would hand down.
  runNpm(['ci', '--include=dev', '--global=false', '--dry-run=false', '--no-audit', '--no-fund']);
}

export function ensureBuilt() {
  ensureInstalled();
  if (!isBuildCurrent()) runNode(['scripts/build.mjs']);
}
