import type { PersistedRecord } from './PersistedRecord';

interface WriteBehindRecord<Value> {
  getValue(): Value;
  setValue(value: Value): void;
}

/**
 * Wraps `record` for a value that must take effect even when it cannot be saved, as on a full disk.
 * After a failed write the value lasts until the process ends, and the next `setValue` saves again.
 */
export function createWriteBehindRecord<Value>(
  record: PersistedRecord<Value>,
): WriteBehindRecord<Value> {
  let currentValue = record.store.getState();

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      record.updateValue(() => value).catch(() => undefined);
    },
  };
}
