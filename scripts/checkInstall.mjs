import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runNpm } from './run.mjs';

// Installs the package outside the checkout, from `npm pack` or from the source given, and uses its command.
const folder = mkdtempSync(path.join(tmpdir(), 'recipe-library-install-'));
const command = path.join(folder, 'node_modules/.bin/recipe-library');

function pack() {
  runNpm(['pack', '--silent', '--pack-destination', folder]);
  return `./${readdirSync(folder)[0]}`;
}

async function expectAppAt(address) {
  const get = async url => {
    const response = await fetch(new URL(url, address));
    assert.equal(response.status, 200, url);
    return response.text();
  };
  assert.deepEqual(JSON.parse(await get('/health')), { status: 'ok' });
  assert.match(await get('/import/web'), /<div id="root">/);
  const files = [...(await get('/service-worker.js')).matchAll(/url:"([^"]+)"/g)].map(([, url]) => url);
  assert.ok(files.some(file => file.endsWith('.ttf')));
  for (const file of files) await get(file);
}

async function tryCommand() {
  assert.match(execFileSync(command, ['--help'], { encoding: 'utf8' }), /^Usage: recipe-library/);
  const dataFolder = path.join(folder, 'data');
  const server = spawn(command, {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataFolder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    const [line] = await Promise.race([once(server.stdout, 'data'), ended]);
    await expectAppAt(/http:\S+/.exec(line)?.[0] ?? assert.fail('The server did not start.'));
  } finally {
    server.kill();
  }
  assert.deepEqual(await ended, [0, null]);
  assert.ok(existsSync(path.join(dataFolder, 'recipe-library.sqlite')));
}

try {
  const source = process.argv[2] ?? pack();
  writeFileSync(path.join(folder, 'package.json'), '{ "allowScripts": { "better-sqlite3": true } }');
  runNpm(['install', '--no-audit', '--no-fund', '--prefix', folder, source], { cwd: folder });
  assert.ok(!existsSync(path.join(folder, 'node_modules/react-native')), 'The phone toolchain came along.');
  await tryCommand();
  console.log('The installed command serves the app and its API.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
