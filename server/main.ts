import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { version } from '../package.json';
import { buildApp } from './app';
import { openDatabase } from './database/open';
import { readSettings, SETTINGS_HELP } from './settings';

/** How long requests get to finish after a signal. */
const GRACE_MS = 2000;

const USAGE = `Usage: recipe-library [--help] [--version]

Serves the Recipe Library app and its API on one port.

Settings, as environment variables:
${SETTINGS_HELP}`;

function explain(error: unknown): string {
  const { code, message, port } = error as NodeJS.ErrnoException & Partial<AddressInfo>;
  if (code === 'EADDRINUSE') return `port ${port} is in use. Set PORT to another, or to 0 for any free one.`;
  if (code === 'EADDRNOTAVAIL' || code === 'ENOTFOUND') return 'HOST must be an address of this machine.';
  return code?.startsWith('ERR_PARSE_ARGS') ? `${message}. Try --help.` : message;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help || values.version) return console.log(values.help ? USAGE : version);

  const settings = readSettings(process.env);
  const database = await openDatabase(settings.database);
  const app = await buildApp({
    ...settings,
    database,
    webRoot: fileURLToPath(new URL('./web', import.meta.url)),
  });
  app.addHook('onClose', () => database.destroy());
  await app.listen({ host: settings.host, port: settings.port });
  closeWithGrace({ delay: 5 * GRACE_MS }, async ({ err }) => {
    if (err) console.error(err);
    // Browsers open spare connections that never send a request, and closing would wait for them.
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
  });

  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  console.log(`Recipe Library is ready at http://${host}:${(app.server.address() as AddressInfo).port}`);
}

main().catch((error: unknown) => {
  console.error(`recipe-library: ${explain(error)}`);
  process.exit(1);
});
