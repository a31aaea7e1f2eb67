import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 30_000;

export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `Condition stayed false: timeoutMs=${TIMEOUT_MS}, condition=${String(condition)}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
