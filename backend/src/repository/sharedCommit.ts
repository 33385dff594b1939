import type { Db } from '../database/tables';

interface Waiting<Row> {
  row: Row;
  settle(inserted: boolean | Promise<boolean>): void;
}

/** Keeps a statement well below either database's limit on values. */
const MAX_ROWS = 64;

/**
 * Rows that arrive in one turn of the event loop go in by one statement, and so share one sync to disk.
 * Each caller still waits for that sync. `insert` returns the ids of the rows that went in.
 */
export function sharedCommit<Row extends { id: string }>(
  insert: (db: Db, rows: Row[]) => Promise<{ id: string }[]>,
): (db: Db, row: Row) => Promise<boolean> {
  const gathering = new WeakMap<Db, Waiting<Row>[]>();
  const insertAlone = async (db: Db, row: Row): Promise<boolean> => (await insert(db, [row])).length > 0;

  async function commit(db: Db, batch: Waiting<Row>[]): Promise<void> {
    if (gathering.get(db) === batch) gathering.delete(db);
    try {
      const inserted = await insert(
        db,
        batch.map(({ row }) => row),
      );
      for (const waiting of batch) waiting.settle(inserted.some(({ id }) => id === waiting.row.id));
    } catch {
      // One bad row must not take the others with it, and each caller gets its own error.
      for (const waiting of batch) waiting.settle(insertAlone(db, waiting.row));
    }
  }

  return (db, row) => {
    if (db.isTransaction) return insertAlone(db, row);
    return new Promise((settle) => {
      const open = gathering.get(db);
      if (open && open.length < MAX_ROWS) return void open.push({ row, settle });
      const batch = [{ row, settle }];
      gathering.set(db, batch);
      setImmediate(() => void commit(db, batch));
    });
  };
}
