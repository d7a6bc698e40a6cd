import { exitOnFailure } from './run.mjs';
import { ensureBuilt } from './setUp.mjs';

// npm runs this before it packs the project or installs it elsewhere, and that needs the build.
// It also runs it after installing the project's own dependencies, and that does not.
const isOwnInstall =
  !['pack', 'publish'].includes(process.env.npm_command) &&
  process.env.npm_config_local_prefix === process.cwd() &&
  process.env.npm_config_global !== 'true';
if (!isOwnInstall) exitOnFailure(ensureBuilt);
