import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { WriteQueue } from '../database/createWriteQueue';
import type { ReadonlyStore } from '../engine/ReadonlyStore';

/** One JSON value in the `records` table. A released key and its format never change meaning. */
export interface RecordDefinition<Value> {
  readonly key: string;
  readonly schema: v.GenericSchema<unknown, Value>;
  /** Used when the record is absent or invalid. */
  readonly defaultValue: Value;
}

export interface PersistedRecord<Value> {
  readonly store: ReadonlyStore<Value>;

  /**
   * Validates and saves the result of `update`, then publishes it. Updates apply in order, each to
   * the result of the one before. If it rejects, the value is unchanged.
   */
  updateValue(update: (currentValue: Value) => Value): Promise<void>;
}

export function createPersistedRecord<Value>(
  definition: RecordDefinition<Value>,
  storedJson: string | undefined,
  writeQueue: WriteQueue,
): PersistedRecord<Value> {
  const restored = v.safeParse(v.pipe(v.string(), v.parseJson(), definition.schema), storedJson);
  const store = createStore(() => (restored.success ? restored.output : definition.defaultValue));

  return {
    store,
    updateValue: (update) =>
      writeQueue.runExclusive(async (database) => {
        const value = v.parse(definition.schema, update(store.getState()));
        await database.runStatement('INSERT OR REPLACE INTO records (key, json) VALUES (?, ?)', [
          definition.key,
          JSON.stringify(value),
        ]);
        store.setState(value, true);
      }),
  };
}
