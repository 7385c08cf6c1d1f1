import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 60_000;

/** Resolves with the first result of `readValue` that satisfies `predicate`. */
export async function waitUntil(readValue, predicate: (value) => boolean = Boolean) {
  const deadline = Date.now() + TIMEOUT_MS;
  let value = await readValue();
  while (!predicate(value)) {
    assert.ok(Date.now() < deadline, `predicate never held for value=${JSON.stringify(value)}`);
    await setTimeout(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
}
