import { randomBytes } from 'node:crypto';
import { nextStamp } from '@/core/stamps';
import type { PushReply, PushResult } from '@/core/sync/protocol';
import { recordSchema, type SyncRecord } from '@/core/sync/record';
import { compareVersions } from '@/core/sync/versions';
import type { Database, LibraryRow, RecordRow } from '../database/tables';
import { describeIssue } from '../refusal';
import { positionAt, resolveCursor } from './cursor';

const CLOCK_TOLERANCE_MS = 5 * 60_000;
/** What the row in `marks` adds to a library. */
const MARK_BYTES = 100;

interface Push {
  libraryId: string;
  records: unknown[];
  since: string;
  now: number;
  quotaBytes: number;
}

type StoredVersion = Pick<RecordRow, 'body' | 'bytes'>;

const keyOf = ({ kind, id }: { kind: string; id: string }): string => `${kind} ${id}`;

// Pushes to one library wait here for each other, so they commit in the order of their sequence numbers.
function lockLibrary(transaction: Database, id: string): Promise<LibraryRow> {
  return transaction
    .updateTable('libraries')
    .set(({ ref }) => ({ sequence: ref('sequence') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function readVersions(
  transaction: Database,
  libraryId: string,
  ids: string[],
): Promise<Map<string, StoredVersion>> {
  if (ids.length === 0) return new Map();
  const rows = await transaction
    .selectFrom('records')
    .select(['kind', 'id', 'body', 'bytes'])
    .where('library_id', '=', libraryId)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(row => [keyOf(row), row]));
}

/** A device that lacks a photo's bytes does not take them from the others. */
async function photoOf(
  transaction: Database,
  libraryId: string,
  record: SyncRecord,
  replaced: SyncRecord | undefined,
): Promise<string | null> {
  if (record.kind === 'tag' || record.deleted || !record.photoPath) return null;
  if (record.photo || replaced?.kind !== 'recipe' || replaced.photoPath !== record.photoPath)
    return record.photo;
  const stored = await transaction
    .selectFrom('records')
    .select('photo')
    .where(({ and }) => and({ library_id: libraryId, id: record.id, kind: record.kind }))
    .executeTakeFirst();
  return stored?.photo ?? null;
}

async function store(transaction: Database, library: LibraryRow, rows: RecordRow[]): Promise<void> {
  await transaction
    .insertInto('records')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['library_id', 'id', 'kind']).doUpdateSet(({ ref }) => ({
        sequence: ref('excluded.sequence'),
        bytes: ref('excluded.bytes'),
        body: ref('excluded.body'),
        photo: ref('excluded.photo'),
      })),
    )
    .execute();
  const { id, ...state } = library;
  await transaction.insertInto('marks').values({ library_id: id, mark: state.mark }).execute();
  await transaction.updateTable('libraries').set(state).where('id', '=', id).execute();
}

/** Answers for each record by itself, and resolves only once the accepted ones are on disk. */
export function push(database: Database, request: Push): Promise<PushReply> {
  const { libraryId, now, quotaBytes } = request;
  const parsed = request.records.map(json => {
    const { data, error } = recordSchema.safeParse(json);
    return data ?? describeIssue(error);
  });
  const ids = parsed.flatMap(record => (typeof record === 'string' ? [] : record.id));
  const latestByClock = nextStamp(now + CLOCK_TOLERANCE_MS, null);

  return database.transaction().execute(async transaction => {
    const locked = await lockLibrary(transaction, libraryId);
    const { library, seen } = await resolveCursor(transaction, locked, request.since);
    const wasCurrent = seen === library.sequence;
    const versions = await readVersions(transaction, libraryId, ids);
    const rows = new Map<string, RecordRow>();

    const take = async (record: SyncRecord): Promise<PushResult['outcome']> => {
      const { kind, id, updatedAt } = record;
      // The stamp that this server hands out is always taken.
      if (updatedAt > latestByClock && updatedAt > nextStamp(now, library.newest_stamp)) return 'ahead';
      const stored = rows.get(keyOf(record)) ?? versions.get(keyOf(record));
      const replaced = stored && (JSON.parse(stored.body) as SyncRecord);
      const order = replaced ? compareVersions(record, replaced) : 1;
      if (order <= 0) return order === 0 ? 'accepted' : 'stale';

      const photo = await photoOf(transaction, libraryId, record, replaced);
      const body = JSON.stringify({ ...record, photo: undefined });
      const bytes = Buffer.byteLength(body) + (photo?.length ?? 0);
      const growth = bytes - (stored?.bytes ?? 0);
      if (growth > 0 && library.used_bytes + growth > quotaBytes) return 'overQuota';

      library.used_bytes += growth;
      if (updatedAt > (library.newest_stamp ?? '')) library.newest_stamp = updatedAt;
      rows.set(keyOf(record), {
        library_id: libraryId,
        kind,
        id,
        sequence: ++library.sequence,
        bytes,
        body,
        photo,
      });
      return 'accepted';
    };

    const results: PushResult[] = [];
    for (const record of parsed) {
      results.push(
        typeof record === 'string'
          ? { outcome: 'invalid', message: record }
          : { outcome: await take(record) },
      );
    }
    if (rows.size > 0) {
      library.mark = randomBytes(9).toString('base64url');
      library.used_bytes += MARK_BYTES;
      await store(transaction, library, [...rows.values()]);
    }
    // A device that had everything need not pull back what it has just pushed.
    const position = positionAt(library, wasCurrent ? library.sequence : seen);
    return { ...position, results, nextStamp: nextStamp(now, library.newest_stamp) };
  });
}
