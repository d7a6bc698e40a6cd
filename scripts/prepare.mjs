import { exitOnFailure } from './run.mjs';
import { ensureBuilt } from './setUp.mjs';

// npm runs this before it packs the project or installs it elsewhere, and that needs the build.
// It also runs it after installing the project's own dependencies, and that does not.
const { npm_command: command, npm_config_local_prefix: target, npm_config_global: global } = process.env;
const isOwnInstall = !['pack', 'publish'].includes(command) && target === process.cwd() && global !== 'true';
if (!isOwnInstall) exitOnFailure(ensureBuilt);
