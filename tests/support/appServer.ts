import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The built server, as users run it, on a free port and a throwaway data folder. */
export async function startAppServer(env = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'recipe-library-'));
  const child = spawn(process.execPath, ['dist/server.mjs'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, DATABASE_URL: '', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const address = /http:\/\/[\d.:]+/.exec(String(chunk));
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error('The server did not start. Has `npm run build` run?')));
  });
  async function stop() {
    process.off('exit', kill);
    kill();
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  }
  return { url, stop };
}

/** A recipe site on loopback. `serve` takes HTML or a request handler, and returns the page's URL. */
export async function startSite() {
  const pages = new Map();
  const server = createServer((request, response) => {
    const page = pages.get(new URL(request.url, 'http://site').pathname);
    if (typeof page === 'function') return page(request, response);
    response.writeHead(page ? 200 : 404, { 'content-type': 'text/html' }).end(page);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  return {
    host,
    serve(pathname, page) {
      pages.set(pathname, page);
      return `http://${host}${pathname}`;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export function recipePage(recipe) {
  const markup = {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: 'Plum cake',
    recipeIngredient: ['200 g flour', '6 plums'],
    recipeInstructions: ['Mix the batter.', 'Bake 40 minutes.'],
    ...recipe,
  };
  return `<!doctype html><title>A page</title><script type="application/ld+json">${JSON.stringify(markup)}</script>`;
}
