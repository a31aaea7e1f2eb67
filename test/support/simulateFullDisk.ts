import { DatabaseError } from '../../src/ports/Database';
import type { UserData } from '../../src/user-data/openUserData';

/** Returns `userData` with records that cannot be saved. */
export function simulateFullDisk(userData: UserData): UserData {
  return {
    ...userData,
    openRecord: (definition) => ({
      store: userData.openRecord(definition).store,
      updateValue: () => Promise.reject(new DatabaseError('disk-full', 'database or disk is full')),
    }),
  };
}
