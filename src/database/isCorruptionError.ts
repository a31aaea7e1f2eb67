import { DatabaseError } from '../ports/Database';

export function isCorruptionError(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === 'corrupt';
}
