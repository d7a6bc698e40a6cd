import path from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import type { DatabaseLocation } from './database/open';
import { hostAndPort } from './importing/download';

interface Settings {
  port: number;
  host: string;
  database: DatabaseLocation;
  allowedHosts: string[];
  quotaBytes: number;
  trustedProxies: string[];
}

const DEFAULT_DATA_DIR = envPaths('recipe-library', { suffix: '' }).data;

export const SETTINGS_HELP = `  PORT                Port to listen on; 0 picks a free one (default 3000)
  HOST                Address to listen on; 0.0.0.0 lets other devices in (default 127.0.0.1)
  DATA_DIR            Folder of the SQLite file (default ${DEFAULT_DATA_DIR})
  DATABASE_URL        postgres://… to use PostgreSQL, or :memory: to keep nothing
  IMPORT_ALLOW_HOSTS  Private host:port pairs that imports may reach, comma-separated (default none)
  LIBRARY_QUOTA_MB    Storage for each library (default 2048)
  TRUST_PROXY         Addresses or ranges of your reverse proxies, comma-separated (default none)`;

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .default('')
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const port = { error: 'must be a whole number from 0 to 65535' };
const megabytes = { error: 'must be a positive number' };

const environmentSchema = z.object({
  PORT: z.coerce.number(port).int(port).min(0, port).max(65_535, port).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|:memory:$)/, 'must start with postgres:// or be :memory:')
    .optional(),
  IMPORT_ALLOW_HOSTS: listOf(
    z
      .string()
      .refine(
        pair => /^[^/@?#]+:\d+$/.test(pair) && URL.canParse(`http://${pair}`),
        'must list host:port pairs, such as 192.168.1.20:8080',
      )
      .transform(pair => hostAndPort(new URL(`http://${pair}`))),
  ),
  LIBRARY_QUOTA_MB: z.coerce.number(megabytes).positive(megabytes).default(2048),
  TRUST_PROXY: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ),
});

function locateDatabase(url: string | undefined, folder: string): DatabaseLocation {
  if (url === undefined) return { file: path.resolve(folder, 'recipe-library.sqlite') };
  return url === ':memory:' ? { file: url } : { url };
}

/** An empty variable counts as unset. Throws an error that names the first bad one. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${String(error.issues[0]?.path[0])} ${error.issues[0]?.message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    database: locateDatabase(data.DATABASE_URL, data.DATA_DIR),
    allowedHosts: data.IMPORT_ALLOW_HOSTS,
    quotaBytes: data.LIBRARY_QUOTA_MB * 2 ** 20,
    trustedProxies: data.TRUST_PROXY,
  };
}
