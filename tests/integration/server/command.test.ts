import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { readSettings } from '@server/settings';
import { version } from '../../../package.json';
import { DATABASES, newSqlite } from '../../support/serverDatabases';
import { spawnServer, startServer } from '../../support/serverProcess';
import { recipeRecord } from '../../support/syncRecords';
import { openClient } from '../../support/testBackend';
import { memoryDatabase } from '../../support/memoryServices';

jest.setTimeout(120_000);

test('--help lists the settings, --version tells the version, and another option is an error', async () => {
  const [help, told, unknown] = await Promise.all(
    ['--help', '--version', '--port'].map(option => spawnServer({}, [option]).ended),
  );
  expect(help).toMatchObject({ code: 0, stdout: expect.stringContaining('IMPORT_ALLOW_HOSTS') });
  expect(told.stdout).toBe(`${version}\n`);
  expect(unknown).toMatchObject({ code: 1, stderr: expect.stringContaining('Try --help') });
});

test('it prints one line, is healthy, names a busy port, and stops cleanly', async () => {
  const server = await startServer();
  const health = await (await fetch(`${server.url}/health`)).json();
  // A browser's spare connection, which must not hold the shutdown up.
  connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => undefined);
  const second = await spawnServer({ PORT: new URL(server.url).port }).ended;
  expect(await server.stop()).toEqual({
    code: 0,
    stdout: `Recipe Library is ready at ${server.url}\n`,
    stderr: '',
  });
  expect(health).toEqual({ status: 'ok' });
  expect(second).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^recipe-library: port \d+ is in use/),
  });
});

test('a damaged database is named in the error', async () => {
  const { location, settings, remove } = newSqlite();
  writeFileSync(location.file, 'not a database, but long enough to be read as one');
  expect(await spawnServer(settings).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(location.file),
  });
  await remove();
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://db.example/recipes'],
  ['IMPORT_ALLOW_HOSTS', 'nas.example'],
  ['IMPORT_ALLOW_HOSTS', 'http://nas.example:80'],
  ['LIBRARY_QUOTA_MB', '0'],
  ['TRUST_PROXY', 'yes'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test('defaults are private, and an empty variable counts as unset', () => {
  const settings = readSettings({ PORT: '', HOST: ' ', DATABASE_URL: '' });
  expect(settings).toMatchObject({ port: 3000, host: '127.0.0.1', allowedHosts: [], trustedProxies: [] });
  expect(settings.database).toEqual({ file: expect.not.stringContaining(process.cwd()) });
  expect(readSettings({ IMPORT_ALLOW_HOSTS: 'NAS.example:80, [::1]:8080' }).allowedHosts).toEqual([
    'nas.example:80',
    '[::1]:8080',
  ]);
});

test.each(DATABASES)(
  'killed during pushes, the server on %s has all that it acknowledged',
  async (_name, create) => {
    const { settings, remove } = await create();
    const database = memoryDatabase();
    const server = await startServer(settings);
    const client = openClient({ database, serverUrl: server.url });
    const acknowledged: string[] = [];

    const keepPushing = async () => {
      for (;;) {
        const records = Array.from({ length: 20 }, () =>
          recipeRecord({ updatedAt: '2020-01-01T00:00:00Z', notes: 'x'.repeat(5000) }),
        );
        await client.push(records, null);
        acknowledged.push(...records.map(record => record.id));
        if (acknowledged.length === 400) void server.stop('SIGKILL');
      }
    };
    await Promise.allSettled([keepPushing(), keepPushing(), keepPushing(), keepPushing()]);
    await server.stop('SIGKILL');

    const restarted = await startServer(settings);
    const stored = new Set();
    try {
      const reader = openClient({ database, serverUrl: restarted.url });
      for (let page: any = { more: true, since: null }; page.more;) {
        page = await reader.pull(page.since);
        for (const record of page.records) stored.add(record.id);
      }
    } finally {
      await restarted.stop();
      await remove();
    }
    expect(acknowledged.length).toBeGreaterThanOrEqual(400);
    expect(acknowledged.filter(id => !stored.has(id))).toEqual([]);
    expect(stored.size % 20).toBe(0);
  },
);
