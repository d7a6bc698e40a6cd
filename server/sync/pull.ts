import type { Page } from '@/core/sync/protocol';
import type { SyncRecord } from '@/core/sync/record';
import type { Database, LibraryRow } from '../database/tables';
import { positionAt, resolveCursor } from './cursor';

const PAGE_BYTES = 2_000_000;
const PAGE_RECORDS = 1000;

/** Reads no further than `asOf.sequence`. A record that changes meanwhile moves past it, to a later page. */
export async function pull(database: Database, asOf: LibraryRow, since: string): Promise<Page> {
  const { library, seen } = await resolveCursor(database, asOf, since);
  if (seen === library.sequence) return { ...positionAt(library, seen), records: [] };

  const changesUpTo = (last: number) =>
    database
      .selectFrom('records')
      .where('library_id', '=', library.id)
      .where('sequence', '>', seen)
      .where('sequence', '<=', last)
      .orderBy('sequence');

  const sizes = await changesUpTo(library.sequence)
    .select(['sequence', 'bytes'])
    .limit(PAGE_RECORDS + 1)
    .execute();
  let total = 0;
  const leftOut = sizes.find(({ bytes }, index) => {
    total += bytes;
    return index === PAGE_RECORDS || (index > 0 && total > PAGE_BYTES);
  });
  const last = leftOut ? leftOut.sequence - 1 : library.sequence;

  const rows = await changesUpTo(last).select(['body', 'photo']).execute();
  const records = rows.map(({ body, photo }) => {
    const record = JSON.parse(body) as SyncRecord;
    return record.kind === 'recipe' ? { ...record, photo } : record;
  });
  return { ...positionAt(library, last), records };
}
