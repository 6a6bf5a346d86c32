import { delay } from 'es-toolkit';

const SLICE_DURATION_MS = 20;

export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}

/** Calls `visit` for each value, and yields between time slices so that input is still handled. */
export async function forEachInSlices<Value>(
  values: Iterable<Value>,
  visit: (value: Value) => void,
): Promise<void> {
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (const value of values) {
    visit(value);
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + SLICE_DURATION_MS;
    }
  }
}
