/** After `offline` the outcome is unknown: the server may have applied the request. */
export type RequestFailure =
  | { kind: 'offline' }
  | { kind: 'rateLimited'; message: string }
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

export function getFailureMessage(failure: RequestFailure): string {
  if (failure.kind === 'offline') return "You're offline. Try again when you have a connection.";
  return failure.message;
}
