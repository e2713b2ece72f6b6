import { openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';

import { migrate } from './migrations';
import { createSerialQueue } from './serial';

const enqueue = createSerialQueue();
let database: SQLiteDatabase | undefined;

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('cng-finder.db');
  await migrate(db);
  return db;
}

/** Runs work on the database, alone: expo-sqlite would let other statements into an open transaction. */
export function withDatabase<T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  return enqueue(async () => work((database ??= await open())));
}

/** Reads the JSON `record` column of a query's rows. One string crosses from SQLite far faster than many rows. */
export async function readRecords<T>(db: SQLiteDatabase, query: string): Promise<T[]> {
  const row = await db.getFirstAsync<{ list: string | null }>(
    `SELECT group_concat(record) AS list FROM (${query})`,
  );
  return JSON.parse(`[${row?.list ?? ''}]`) as T[];
}
