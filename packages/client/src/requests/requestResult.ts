import { formatCount } from '@vitrine/domain';

/** After `offline` the outcome is unknown: the server may have applied the request. */
export type RequestFailure =
  | { kind: 'offline' }
  | { kind: 'rateLimited'; retryAt: number }
  | { kind: 'rejected'; message: string };

export type RequestResult<Value> = { kind: 'ok'; value: Value } | RequestFailure;

/** Carries a failure through code that reports failures by throwing, such as React Query. */
export class RequestError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(`Request failed: ${JSON.stringify(failure)}`);
  }
}

export function unwrapResult<Value>(result: RequestResult<Value>): Value {
  if (result.kind !== 'ok') throw new RequestError(result);
  return result.value;
}

function formatRetryDelay(delayMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(delayMs / 60_000));
  if (minuteCount < 120) return formatCount(minuteCount, 'minute');
  return formatCount(Math.ceil(minuteCount / 60), 'hour');
}

export function getFailureMessage(failure: RequestFailure): string {
  switch (failure.kind) {
    case 'offline':
      return "You're offline. Try again when you have a connection.";
    case 'rateLimited':
      return `You've reached the limit for now. Try again in ${formatRetryDelay(failure.retryAt - Date.now())}.`;
    case 'rejected':
      return failure.message;
  }
}
