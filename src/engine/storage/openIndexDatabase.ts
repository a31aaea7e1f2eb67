import { createWriteQueue, type WriteQueue } from '../../database/createWriteQueue';
import { isCorruptionError } from '../../database/isCorruptionError';
import { queryNumber } from '../../database/queryNumber';
import { runMigrations } from '../../database/runMigrations';
import type { ConnectionRole, Database, DatabaseProvider } from '../../ports/Database';
import { readLastContentId } from './contentRows';
import { INDEX_MIGRATIONS } from './indexSchema';

/** These are stored in the file, and must precede its first table. */
const FILE_PRAGMAS = `
  PRAGMA page_size = 65536;
  PRAGMA auto_vacuum = INCREMENTAL`;

/** Android gives SQLite no temporary directory. A negative `cache_size` is in KiB. */
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 2000;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16384`;

/**
 * With `synchronous = NORMAL` a power loss can undo the latest commits, but corrupts nothing.
 * `secure_delete = FAST` zeroes deleted rows in the pages that stay; `compactIndex` drops the rest.
 */
const WRITER_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA wal_autocheckpoint = 512;
  PRAGMA secure_delete = FAST`;

/** Covers the tables in which FTS5 stores its data, but omits its own much slower check. */
const COUNT_INTEGRITY_ERRORS = `SELECT count(*) FROM sqlite_schema, pragma_integrity_check(name)
  WHERE type = 'table' AND rootpage > 0 AND integrity_check <> 'ok'`;

export interface IndexDatabase {
  readonly writeQueue: WriteQueue;
  readonly reader: Database;
  /** The highest content ID in use when the database was opened. */
  readonly lastContentId: number;
  /** Reads the whole file to find the damage that an ordinary call does not report. */
  checkIntegrity(): Promise<void>;
  /** Waits for the queued writes. */
  close(): Promise<void>;
}

/** Once the database is open, each call that finds it corrupt also calls `onCorruption`. */
export async function openIndexDatabase(
  databaseProvider: DatabaseProvider,
  onCorruption: () => void,
): Promise<IndexDatabase> {
  const connections: Database[] = [];

  async function openConnection(role: ConnectionRole): Promise<Database> {
    const connection = await databaseProvider.openDatabase('index', role);
    connections.push(connection);
    return connection;
  }

  /** The writer closes last, so the final checkpoint runs on its thread. */
  async function closeConnections(): Promise<void> {
    for (const connection of connections.splice(0).reverse()) {
      await connection.close();
    }
  }

  try {
    const writer = await openConnection('writer');
    await prepareWriter(writer);
    const reader = await openConnection('reader');
    await reader.executeScript(CONNECTION_PRAGMAS);

    const writeQueue = createWriteQueue(monitorCorruption(writer, onCorruption));
    return {
      writeQueue,
      reader: monitorCorruption(reader, onCorruption),
      lastContentId: await readLastContentId(writer),
      checkIntegrity: () =>
        writeQueue.runExclusive(async (database) => {
          if ((await queryNumber(database, COUNT_INTEGRITY_ERRORS)) > 0) {
            onCorruption();
          }
        }),
      close: () => writeQueue.runExclusive(closeConnections),
    };
  } catch (error) {
    await closeConnections();
    throw error;
  }
}

async function prepareWriter(writer: Database): Promise<void> {
  if ((await queryNumber(writer, 'PRAGMA page_count')) === 0) {
    await writer.executeScript(FILE_PRAGMAS);
  }
  await writer.executeScript(`${CONNECTION_PRAGMAS}; ${WRITER_PRAGMAS}`);
  await runMigrations(createWriteQueue(writer), INDEX_MIGRATIONS);
}

function monitorCorruption(database: Database, onCorruption: () => void): Database {
  function rethrowError(error: unknown): never {
    if (isCorruptionError(error)) {
      onCorruption();
    }
    throw error;
  }

  return {
    executeScript: (sql) => database.executeScript(sql).catch(rethrowError),
    runStatement: (sql, parameters) => database.runStatement(sql, parameters).catch(rethrowError),
    queryRows: <Row>(...args: Parameters<Database['queryRows']>) =>
      database.queryRows<Row>(...args).catch(rethrowError),
    close: () => database.close(),
  };
}
