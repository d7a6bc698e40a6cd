import { spawnSync } from 'node:child_process';

/** Throws if the command fails. Its output goes to stderr, which leaves stdout to the server's address. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    stdio: ['inherit', 2, 2],
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${[command, ...args].join(' ')} failed.`);
}

export function runNode(args, options) {
  run(process.execPath, args, options);
}

/** npm is a script that Windows cannot start by name, but it tells its own scripts where it is. */
export function runNpm(args, options) {
  const cli = process.env.npm_execpath;
  return cli ? runNode([cli, ...args], options) : run('npm', args, options);
}

export function runExpo(args, env) {
  runNode(['node_modules/expo/bin/cli', ...args], { env });
}

/** Ends the script with the reason alone if `task` fails: the command that failed has printed the details. */
export function exitOnFailure(task) {
  try {
    task();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
