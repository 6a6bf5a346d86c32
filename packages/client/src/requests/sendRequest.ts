import { convertToFailure } from './convertToFailure';
import type { RequestResult } from './requestResult';

export const DEFAULT_REQUEST_TIMEOUT_MS = 15_000;

/** A network call. `signal` aborts once its result is no longer awaited. */
export type Operation<Value> = (signal: AbortSignal) => Promise<Value>;

export interface RequestOptions {
  /** Defaults to the client's `requestTimeoutMs`. */
  timeoutMs?: number;
  /** Multiplies the timeout, for an operation with several round trips or a large response. */
  timeoutFactor?: number;
  /** Ends the wait with `offline`. Defaults to the session's lifetime, and must not outlive it. */
  signal?: AbortSignal;
}

export type SendRequest = <Value>(
  operation: Operation<Value>,
  options?: RequestOptions,
) => Promise<RequestResult<Value>>;

/** Resolves when `signal` aborts or, if given, after `timeoutMs`. Leaves no timer or listener. */
export function waitForAbort(signal: AbortSignal, timeoutMs?: number): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = timeoutMs === undefined ? undefined : setTimeout(finishWaiting, timeoutMs);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
  });
}

/** Runs `operation`. The result is `offline` after `timeoutMs`, or once `parentSignal` aborts. */
export async function runWithTimeout<Value>(
  operation: Operation<Value>,
  timeoutMs: number,
  parentSignal: AbortSignal,
): Promise<RequestResult<Value>> {
  if (parentSignal.aborted) return { kind: 'offline' };

  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  parentSignal.addEventListener('abort', abortOperation);
  try {
    return await Promise.race([
      operation(controller.signal).then((value) => ({ kind: 'ok', value }) as const),
      waitForAbort(controller.signal, timeoutMs).then(() => ({ kind: 'offline' }) as const),
    ]);
  } catch (error) {
    return convertToFailure(error);
  } finally {
    parentSignal.removeEventListener('abort', abortOperation);
    abortOperation();
  }
}

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns the exponential backoff after `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
