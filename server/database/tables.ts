import type { Kysely } from 'kysely';

export interface LibraryRow {
  /** The hash of the library key. */
  id: string;
  install_date: string;
  premium_until: string | null;
  /** Changes when devices have to push everything again. */
  epoch: string;
  /** The number of the latest change. */
  sequence: number;
  /** Names the latest push. */
  mark: string;
  newest_stamp: string | null;
  used_bytes: number;
}

export interface RecordRow {
  library_id: string;
  kind: string;
  id: string;
  sequence: number;
  bytes: number;
  /** The record as JSON, without its photo. */
  body: string;
  photo: string | null;
}

export type Database = Kysely<{
  libraries: LibraryRow;
  installs: { credential_hash: string; library_id: string; device_hash: string | null };
  records: RecordRow;
  /** Every mark that a library has had. A device that holds another one has seen pushes that are gone. */
  marks: { library_id: string; mark: string };
}>;
