import { TABLES } from '@/services/storage/database.types';

export function memoryDatabase() {
  const tables = Object.fromEntries(TABLES.map(table => [table, new Map()]));
  let queue: Promise<unknown> = Promise.resolve();
  const inTurn = task => {
    const done = queue.then(task);
    queue = done.catch(() => undefined);
    return done;
  };
  const reader = {
    get: async (table, keys) => keys.map(key => tables[table].get(key)),
    values: async table => [...tables[table].values()],
    entries: async table => [...tables[table]],
  };
  return {
    tables,
    get: (table, keys) => inTurn(() => reader.get(table, keys)),
    entries: table => inTurn(() => reader.entries(table)),
    values: table => inTurn(() => reader.values(table)),
    transact: work =>
      inTurn(async () => {
        const undo: (() => void)[] = [];
        const set = (table, key, value) =>
          value === undefined ? tables[table].delete(key) : tables[table].set(key, value);
        const write = (table, key, value = undefined) => {
          const before = tables[table].get(key);
          undo.push(() => set(table, key, before));
          set(table, key, value);
        };
        try {
          return await work({ ...reader, put: write, remove: write });
        } catch (error) {
          undo.reverse().forEach(step => step());
          throw error;
        }
      }),
    onOutsideChange: () => () => undefined,
  };
}

export function memoryPhotos() {
  const files = new Map();
  return {
    files,
    write: async photos => photos.forEach(([name, base64]) => files.set(name, base64)),
    readBase64: async name => files.get(name) ?? null,
    link: async name => (files.has(name) ? { uri: `memory:${name}`, release() {} } : null),
    remove: async names => names.forEach(name => files.delete(name)),
  };
}

export function memoryPreferences() {
  const values = new Map();
  return {
    values,
    read: async (key, schema) => (values.has(key) ? schema.safeParse(values.get(key)).data : undefined),
    write: async (key, value) => void values.set(key, JSON.parse(JSON.stringify(value))),
    onOutsideChange: () => () => undefined,
  };
}
