/**
 * Serializes the use of a writer connection.
 *
 * Invariant: at most one task uses the connection at a time, so no unrelated statement joins a
 * transaction. Tasks start in the order in which they were queued, and must not queue and await
 * another task.
 */

import type { Database } from '../ports/Database';
import { createTaskQueue } from './createTaskQueue';

type WriteTask<Result> = (database: Database) => Promise<Result>;

export interface WriteQueue {
  /** Commits if `task` resolves and rolls back if it rejects. */
  runTransaction<Result>(task: WriteTask<Result>): Promise<Result>;

  /** Runs `task` outside a transaction: for one statement, a checkpoint or closing. */
  runExclusive<Result>(task: WriteTask<Result>): Promise<Result>;
}

export function createWriteQueue(database: Database): WriteQueue {
  const runTask = createTaskQueue();

  function runExclusive<Result>(task: WriteTask<Result>): Promise<Result> {
    return runTask(() => task(database));
  }

  return {
    runExclusive,
    runTransaction: (task) => runExclusive(() => runInTransaction(database, task)),
  };
}

async function runInTransaction<Result>(
  database: Database,
  task: WriteTask<Result>,
): Promise<Result> {
  await database.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(database);
    await database.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails.
    await database.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
