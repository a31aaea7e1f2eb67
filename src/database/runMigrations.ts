import type { WriteQueue } from './createWriteQueue';
import { queryNumber } from './queryNumber';

/** The database was written by a newer version of the app. It is left unchanged. */
export class UnsupportedSchemaError extends Error {
  override readonly name = 'UnsupportedSchemaError';

  constructor(userVersion: number, maxVersion: number) {
    super(`user_version must be at most ${maxVersion}, received ${userVersion}`);
  }
}

/**
 * `migrations[n]` is the SQL script that takes `user_version` from n to n + 1. Each runs in its own
 * transaction. A released script never changes: append a new one.
 */
export async function runMigrations(
  writeQueue: WriteQueue,
  migrations: readonly string[],
): Promise<void> {
  const userVersion = await writeQueue.runExclusive((database) =>
    queryNumber(database, 'PRAGMA user_version'),
  );
  if (userVersion > migrations.length) {
    throw new UnsupportedSchemaError(userVersion, migrations.length);
  }

  for (const [version, script] of migrations.entries()) {
    if (version >= userVersion) {
      await writeQueue.runTransaction((database) =>
        database.executeScript(`${script}; PRAGMA user_version = ${version + 1}`),
      );
    }
  }
}
