import { exitOnFailure } from './run.mjs';
import { ensureBuilt } from './setUp.mjs';

const isGlobal = process.env.npm_config_global === 'true';
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isInOwnFolder = process.env.npm_config_local_prefix === process.cwd();

exitOnFailure(() => {
  // npm hands --global down to its temporary clone, links the command to that, and then deletes it.
  if (isGlobal && process.env._PACOTE_NO_PREPARE_) {
    throw new Error(
      'npm cannot install this globally from git. Run `npm pack URL`, and install the file it writes.',
    );
  }
  // Packing the project or installing it elsewhere needs the build. Installing its dependencies does not.
  if (isPacking || isGlobal || !isInOwnFolder) ensureBuilt();
});
