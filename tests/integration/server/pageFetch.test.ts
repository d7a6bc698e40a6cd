import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { openBackend, openClient } from '../../support/testBackend';

const TITLE = 'Rødgrød med fløde – “sød”';
const WINDOWS_1252 = Buffer.from('R\xf8dgr\xf8d med fl\xf8de \x96 \x93s\xf8d\x94', 'latin1');
const HTML = { 'content-type': 'text/html' };

async function openSite(answer) {
  const requests: any[] = [];
  const server = createServer((request, reply) => {
    requests.push(request);
    answer(request, reply);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as any;
  const close = () => server.close().closeAllConnections();
  return { requests, port, url: `http://127.0.0.1:${port}`, close };
}

let site, forbidden, backend, api, answer;
const serve = (status, headers, body: any = '') =>
  (answer = (_request, reply) => reply.writeHead(status, headers).end(body));
const failureOf = async url => (await api.fetchPage(url)).failure;

beforeAll(async () => {
  site = await openSite((request, reply) => answer(request, reply));
  forbidden = await openSite((_request, reply) => reply.end('secret'));
  // Every name leads to this machine, so a broken guard could only ever reach the test's own sites.
  const lookup = (name, options, done) =>
    name === 'nowhere.test'
      ? done(Object.assign(new Error('not found'), { code: 'ENOTFOUND' }))
      : done(null, options.all ? [{ address: '127.0.0.1', family: 4 }] : '127.0.0.1', 4);
  backend = await openBackend({ allowedHosts: [`127.0.0.1:${site.port}`], lookup });
  api = openClient({ serverUrl: await backend.app.listen({ host: '127.0.0.1', port: 0 }) });
});
afterAll(async () => {
  site.close();
  forbidden.close();
  await backend.close();
});

test.each([
  ['undeclared UTF-8', HTML, Buffer.from(TITLE)],
  [
    'windows-1252 in a meta tag',
    HTML,
    Buffer.concat([Buffer.from('<meta charset="windows-1252">'), WINDOWS_1252]),
  ],
  ['Latin-1 in the header', { 'content-type': 'text/html; charset="ISO-8859-1"' }, WINDOWS_1252],
  ['UTF-16 with a byte order mark', HTML, Buffer.from(`\ufeff${TITLE}`, 'utf16le')],
  ['gzip without a content type', { 'content-encoding': 'gzip' }, gzipSync(TITLE)],
])('reads %s', async (_name, headers, body) => {
  serve(200, headers, body);
  expect(await api.fetchPage(site.url)).toMatchObject({ ok: true, html: expect.stringContaining(TITLE) });
});

test('passes the link on unchanged, and nothing about the cook', async () => {
  serve(200, HTML, '{"looks": "like JSON"}');
  const path = '/plum%20cake?id=4&v=a+b%26c';
  expect(await api.fetchPage(site.url + path)).toEqual({
    ok: true,
    html: '{"looks": "like JSON"}',
    url: site.url + path,
  });
  expect(site.requests.at(-1).url).toBe(path);
  expect(site.requests.at(-1).headers).not.toHaveProperty('authorization');
});

test('follows five redirects and not six', async () => {
  answer = ({ url }, reply) =>
    url === '/0' ? reply.end('here') : reply.writeHead(302, { location: `${url.slice(1) - 1}` }).end();
  expect(await api.fetchPage(`${site.url}/5`)).toEqual({ ok: true, html: 'here', url: `${site.url}/0` });
  expect(await failureOf(`${site.url}/6`)).toBe('tooManyRedirects');
});

test.each(['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]', 'public-looking.test'])(
  'refuses the private host %s, directly and after a redirect',
  async host => {
    const url = `http://${host}:${forbidden.port}/`;
    serve(302, { location: url });
    expect([await failureOf(url), await failureOf(site.url)]).toEqual(['privateAddress', 'privateAddress']);
    expect(await failureOf(url.replace('http', 'https'))).toBe('privateAddress');
    expect(await api.fetchImage(url)).toBeNull();
    expect(forbidden.requests).toEqual([]);
  },
);

test.each([
  ['refused', 403, HTML],
  ['refused', 503, { ...HTML, 'cf-mitigated': 'challenge' }],
  ['notFound', 404, HTML],
  ['siteError', 500, HTML],
  ['notAPage', 200, { 'content-type': 'application/pdf' }],
  ['notAPage', 302, { location: 'data:text/html,hello' }],
  ['network', 200, { 'content-encoding': 'gzip' }],
])('says %s for a %i with %j', async (failure, status, headers) => {
  serve(status, headers, 'Checking your browser');
  expect(await failureOf(site.url)).toBe(failure);
});

test('says network for an unknown name and for a page that breaks off', async () => {
  answer = (_request, reply) =>
    reply.writeHead(200, { 'content-length': 99 }).write('half', () => reply.destroy());
  expect([await failureOf('http://nowhere.test/'), await failureOf(site.url)]).toEqual([
    'network',
    'network',
  ]);
});

test('takes 10 MB after decompression and no more', async () => {
  serve(200, { 'content-encoding': 'gzip' }, gzipSync(Buffer.alloc(10 * 2 ** 20, 'a')));
  expect((await api.fetchPage(site.url)).html).toHaveLength(10 * 2 ** 20);
  serve(200, { 'content-encoding': 'gzip' }, gzipSync(Buffer.alloc(10 * 2 ** 20 + 1, 'a')));
  expect(await failureOf(site.url)).toBe('tooLarge');
});

test('server and client each give up on a dripping page after 15 s in all', async () => {
  answer = (_request, reply) => {
    const drip = setInterval(() => reply.write('a'), 500);
    reply.on('close', () => clearInterval(drip));
  };
  const cook = await backend.register();
  const [failure, reply] = await Promise.all([
    failureOf(site.url),
    cook.get('/import/fetch', { url: site.url }),
  ]);
  expect([failure, reply.statusCode, reply.json()]).toEqual(['timeout', 504, { error: 'timeout' }]);
}, 60_000);

test('cancelling rejects, and hangs up on the site', async () => {
  const cancel = new AbortController();
  const hungUp = new Promise(resolve => {
    answer = (_request, reply) => {
      reply.on('close', resolve);
      cancel.abort();
    };
  });
  await expect(api.fetchPage(site.url, cancel.signal)).rejects.toThrow();
  await hungUp;
}, 10_000);

test('only http(s) is fetched, and the reply cannot run as a page', async () => {
  const cook = await backend.register();
  expect((await cook.get('/import/fetch', { url: 'data:text/html,hello' })).statusCode).toBe(400);
  serve(200, { ...HTML, 'set-cookie': 'a=b' }, '<script>alert(1)</script>');
  const { headers } = await cook.get('/import/fetch', { url: site.url });
  expect(headers).toMatchObject({
    'content-type': 'text/plain; charset=utf-8',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
  expect(headers).not.toHaveProperty('set-cookie');
});

test('a photo comes as a data URI, and neither a page nor an SVG counts as one', async () => {
  serve(200, { 'content-type': 'image/png' }, Buffer.from([137, 80, 78]));
  expect(await api.fetchImage(site.url)).toBe('data:image/png;base64,iVBO');
  for (const type of ['text/html', 'image/svg+xml']) {
    serve(200, { 'content-type': type }, '<svg/>');
    expect(await api.fetchImage(site.url)).toBeNull();
  }
});

test('one install may fetch 2,500 times in ten minutes, which holds no other back', async () => {
  const [busy, other] = [await backend.register(), await backend.register()];
  for (let count = 0; count < 2499; count++) await busy.get('/import/fetch');
  serve(200, HTML, 'page');
  const status = async install => (await install.get('/import/fetch', { url: site.url })).statusCode;
  expect([await status(busy), await status(busy), await status(other)]).toEqual([200, 429, 200]);
}, 60_000);

test('the client tells a missing connection from a missing or a foreign server', async () => {
  serve(200, HTML, 'Sign in to this network');
  const failure = async options => ((await openClient(options).fetchPage(site.url)) as any).failure;
  expect(await failure({ isOnline: async () => false })).toBe('offline');
  expect(await failure({ serverUrl: undefined })).toBe('serverUnavailable');
  expect(await failure({ serverUrl: site.url })).toBe('serverUnavailable');
  expect(await openClient({ serverUrl: site.url }).getEntitlement('2027-01-01T00:00:00Z')).toBeNull();
});
