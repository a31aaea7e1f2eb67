import type { Database } from '../../ports/Database';

/**
 * Records the rules that decide what is indexed, and returns whether they changed. A change clears
 * every directory's signature, because an unchanged file can now need different treatment.
 */
export async function saveRulesFingerprint(
  database: Database,
  fingerprint: string,
): Promise<boolean> {
  const { changeCount } = await database.runStatement(
    'UPDATE index_state SET rules_fingerprint = ? WHERE rules_fingerprint IS NOT ?',
    [fingerprint, fingerprint],
  );
  if (changeCount > 0) {
    await database.executeScript('UPDATE directories SET signature = NULL');
  }
  return changeCount > 0;
}

export async function saveUpdateTime(database: Database, updatedAtMs: number): Promise<void> {
  await database.runStatement('UPDATE index_state SET updated_at_ms = ?', [updatedAtMs]);
}
