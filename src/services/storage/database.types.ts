export const TABLES = ['recipes', 'summaries', 'searchText', 'tags', 'meta'] as const;
export type Table = (typeof TABLES)[number];

export type TouchedKeys = Partial<Record<Table, string[]>>;

export interface Reader {
  /** Values in the order of `keys`, undefined where there is none. */
  get(table: Table, keys: readonly string[]): Promise<(string | undefined)[]>;
  entries(table: Table): Promise<[key: string, value: string][]>;
  /** `entries` without the keys, which IndexedDB would have to walk the table again for. */
  values(table: Table): Promise<string[]>;
}

export interface Transaction extends Reader {
  put(table: Table, key: string, value: string): void;
  remove(table: Table, key: string): void;
}

/** Tables of text values: SQLite on phones, IndexedDB on web. It opens on first use and is never reset. */
export interface Database extends Reader {
  /**
   * All or nothing, and on disk when it resolves. `work` may await only the transaction's own reads,
   * because IndexedDB commits as soon as it is left idle.
   */
  transact<T>(work: (transaction: Transaction) => Promise<T> | T): Promise<T>;
  /** Calls back after another browser tab has committed. */
  onOutsideChange(listener: (touched: TouchedKeys) => void): () => void;
}
