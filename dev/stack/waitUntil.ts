import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it returns a truthy value. `description` names it in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | undefined | false>,
  timeoutMs = 120_000,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
