import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openBackend } from '../../support/testBackend';

const FILES = [
  'web/index.html',
  'web/sw.js',
  'web/assets/font.1a2b.ttf',
  'web/assets/font.1a2b.ttf.br',
  'server.mjs',
];
let folder, backend;
const get = (url, headers = {}) => backend.app.inject({ url, headers });

beforeAll(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'recipe-web-'));
  mkdirSync(path.join(folder, 'web/assets'), { recursive: true });
  for (const file of FILES) writeFileSync(path.join(folder, file), file);
  backend = await openBackend({ webRoot: path.join(folder, 'web') });
});
afterAll(async () => {
  await backend.close();
  rmSync(folder, { recursive: true });
});

test.each([
  '/',
  '/?q=a.b',
  '/import',
  '/import/web?url=https://cook.example/a.html',
  '/import/image',
  '/recipe/4',
])('%s is the app, revalidated each time', async url => {
  const { statusCode, body, headers } = await get(url);
  expect([statusCode, body, headers['cache-control']]).toEqual([200, 'web/index.html', 'no-cache']);
});

test('hashed files are immutable and precompressed, and the service worker is neither', async () => {
  const font = await get('/assets/font.1a2b.ttf', { 'accept-encoding': 'gzip, br' });
  expect(font.body).toBe('web/assets/font.1a2b.ttf.br');
  expect(font.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await get('/sw.js', { 'accept-encoding': 'gzip, br' })).headers['cache-control']).toBe('no-cache');
});

test.each(['/assets/gone', '/_expo/static/js/old.js', '/gone.png', '/..%2fserver.mjs'])(
  '%s is not found',
  async url => {
    const { statusCode, headers } = await get(url);
    expect([403, 404]).toContain(statusCode);
    expect(headers['cache-control']).toBeUndefined();
  },
);

test('the app is confined to its origin, and not forced onto https', async () => {
  const { headers } = await get('/');
  expect(headers['content-security-policy']).toContain(
    "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers['content-security-policy']).not.toMatch(/upgrade-insecure|https?:|\*/);
  expect(headers['referrer-policy']).toBe('no-referrer');
});
