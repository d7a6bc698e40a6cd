import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildApp } from '@server/app';
import { openDatabase } from '@server/database/open';

const SCRIPTS = '_expo/static/js/web';

/** The real server on a copy of the web build, which `publishNext` replaces while it runs. */
export async function startUpdatableServer() {
  const webRoot = mkdtempSync(path.join(tmpdir(), 'recipe-library-web-'));
  cpSync('dist/web', webRoot, { recursive: true });
  const database = await openDatabase({ file: ':memory:' });
  const app = await buildApp({ database, webRoot, quotaBytes: 2 ** 20 });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    publishNext: () => publishNext(webRoot),
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      rmSync(webRoot, { recursive: true, force: true });
    },
  };
}

/** Turns a build into a later release: every script has a new name, and the page is marked `data-next`. */
function publishNext(webRoot) {
  const scripts = readdirSync(path.join(webRoot, SCRIPTS)).filter(name => name.endsWith('.js'));
  const renamed = text => scripts.reduce((result, name) => result.replaceAll(name, `next-${name}`), text);
  for (const file of ['index.html', ...scripts.map(name => `${SCRIPTS}/${name}`)]) {
    const old = path.join(webRoot, file);
    const text = renamed(readFileSync(old, 'utf8'));
    for (const suffix of ['', '.gz', '.br']) rmSync(old + suffix);
    writeFileSync(renamed(old), file === 'index.html' ? text.replace('<body', '<body data-next') : text);
  }
  for (const suffix of ['', '.gz', '.br']) rmSync(path.join(webRoot, `service-worker.js${suffix}`));
  const rewrite = `import('./scripts/build/webFiles.mjs').then(files => files.writeServiceWorker(process.argv[1]))`;
  execFileSync(process.execPath, ['-e', rewrite, webRoot]);
}
