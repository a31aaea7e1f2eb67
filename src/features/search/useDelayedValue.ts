import { useEffect, useState } from 'react';

/** Keeps returning the previous value until `value` has lasted for `delayMs`. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  if (delayMs === 0 && delayedValue !== value) {
    setDelayedValue(value);
  }

  useEffect(() => {
    if (delayedValue === value) {
      return undefined;
    }
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayedValue, delayMs]);

  return delayedValue;
}
