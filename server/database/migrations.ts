import type { ColumnDefinitionBuilder, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const ofLibrary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('libraries.id').onDelete('cascade');

/** Run in name order, on SQLite and PostgreSQL alike. Append only. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-libraries': {
    async up({ schema }) {
      await schema
        .createTable('libraries')
        .addColumn('id', 'text', column => column.notNull().primaryKey())
        .addColumn('install_date', 'text', required)
        .addColumn('premium_until', 'text')
        .addColumn('epoch', 'text', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('mark', 'text', required)
        .addColumn('newest_stamp', 'text')
        .addColumn('used_bytes', 'bigint', required)
        .execute();
      await schema
        .createTable('installs')
        .addColumn('credential_hash', 'text', column => column.notNull().primaryKey())
        .addColumn('library_id', 'text', ofLibrary)
        .addColumn('device_hash', 'text')
        .execute();
      await schema.createIndex('installs_by_device').on('installs').column('device_hash').execute();
      await schema
        .createTable('records')
        .addColumn('library_id', 'text', ofLibrary)
        .addColumn('kind', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('body', 'text', required)
        .addColumn('photo', 'text')
        .addPrimaryKeyConstraint('records_key', ['library_id', 'id', 'kind'])
        .execute();
      await schema
        .createIndex('records_by_sequence')
        .on('records')
        .columns(['library_id', 'sequence', 'bytes'])
        .execute();
      await schema
        .createTable('marks')
        .addColumn('library_id', 'text', ofLibrary)
        .addColumn('mark', 'text', required)
        .addPrimaryKeyConstraint('marks_key', ['library_id', 'mark'])
        .execute();
    },
  },
};
