import { randomUUID } from 'node:crypto';
import type { Position } from '@/core/sync/protocol';
import type { Database, LibraryRow } from '../database/tables';

/** A cursor holds the epoch, the last change that the device has, and the latest push that it knows of. */
export function positionAt({ epoch, mark, sequence: latest }: LibraryRow, sequence: number): Position {
  return { epoch, since: `${epoch}.${sequence}.${mark}`, more: sequence < latest };
}

/** The last change that the cursor's holder has: 0 for a cursor from another epoch, or none. */
export async function resolveCursor(
  database: Database,
  library: LibraryRow,
  since: string,
): Promise<{ library: LibraryRow; seen: number }> {
  const [, epoch, sequence, mark = ''] = /^([\w-]+)\.(\d{1,15})\.([\w-]*)$/.exec(since) ?? [];
  if (epoch !== library.epoch) return { library, seen: 0 };

  const isKnown =
    mark === library.mark ||
    mark === '' ||
    (await database
      .selectFrom('marks')
      .select('mark')
      .where('library_id', '=', library.id)
      .where('mark', '=', mark)
      .executeTakeFirst());
  if (isKnown) return { library, seen: Math.min(Number(sequence), library.sequence) };

  // The database has been put back to a backup, and the devices hold what came after it.
  const renewed = await database
    .updateTable('libraries')
    .set({ epoch: randomUUID() })
    .where('id', '=', library.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { library: renewed, seen: 0 };
}
