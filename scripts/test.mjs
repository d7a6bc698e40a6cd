import { exitOnFailure, runExpo, runNode, runNpm } from './run.mjs';
import { ensureBuilt, ensureInstalled } from './setUp.mjs';

const script = name => () => runNpm(['run', '--silent', name]);

function testInBrowser() {
  ensureBuilt();
  runNode(['--import', 'tsx', 'scripts/ensureChromium.ts']);
  script('test:e2e')();
}

function bundleForPhones() {
  // Hermes' compiler catches syntax that phones lack, but ships for no Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platforms, ...bytecode, '--output-dir', 'dist/phone'], { EXPO_OFFLINE: '1' });
}

const CHECKS = {
  eslint: script('lint'),
  prettier: script('format:check'),
  tsc: script('typecheck'),
  knip: script('knip'),
  jest: script('test:unit'),
  browser: testInBrowser,
  phone: bundleForPhones,
};

function passes(name) {
  console.error(`\n== ${name}`);
  try {
    CHECKS[name]();
    return true;
  } catch (error) {
    console.error(error.message);
    return false;
  }
}

exitOnFailure(() => {
  const known = Object.keys(CHECKS);
  const names = process.argv.length > 2 ? process.argv.slice(2) : known;
  if (names.some(name => !known.includes(name))) throw new Error(`The checks are: ${known.join(', ')}.`);
  ensureInstalled();
  const failed = names.filter(name => !passes(name));
  if (failed.length > 0) throw new Error(`\nFailed: ${failed.join(', ')}.`);
  console.error(`\nPassed: ${names.join(', ')}.`);
});
