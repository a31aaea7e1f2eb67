import { DatabaseError } from '../ports/Database';

/** A rejection handler for a database call that may fail. Rethrows every other error. */
export function ignoreDatabaseError(error: unknown): void {
  if (!(error instanceof DatabaseError)) {
    throw error;
  }
}
