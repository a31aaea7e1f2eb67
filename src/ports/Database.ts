export type SqlValue = string | number | null;

/** The index can be rebuilt from the files. The user's data cannot. */
export type DatabaseName = 'index' | 'user-data';

/** A `reader` connection writes only to its own temporary tables. */
export type ConnectionRole = 'writer' | 'reader';

interface RunResult {
  readonly changeCount: number;
}

/**
 * One SQLite connection.
 *
 * Parameters are positional (`?`). A safe integer binds as INTEGER and any other number as REAL.
 * Text must hold no NUL and no lone surrogate. Calls run one at a time, in the order of calling.
 * Every method rejects with `DatabaseError`, and costs at least one native round trip on the phone.
 */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;

  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<RunResult>;

  /** Returns all rows, keyed by column name. `Row` is not validated. */
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;

  close(): Promise<void>;
}

export interface DatabaseProvider {
  /** Opens a new connection on every call, and creates the file if it does not exist. */
  openDatabase(name: DatabaseName, role: ConnectionRole): Promise<Database>;

  /** Deletes the file and its WAL files, if they exist. All connections must be closed. */
  deleteDatabase(name: DatabaseName): Promise<void>;
}

export type DatabaseErrorCode = 'disk-full' | 'corrupt' | 'other';

export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';
  readonly code: DatabaseErrorCode;

  constructor(code: DatabaseErrorCode, cause: unknown) {
    super(`Database call failed: code=${code}, cause=${String(cause)}`, { cause });
    this.code = code;
  }
}
