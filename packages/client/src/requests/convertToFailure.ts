import { callableErrorDetailsSchema } from '@vitrine/domain';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { ZodError } from 'zod';
import { RequestError, type RequestFailure } from './requestResult';

const OFFLINE: RequestFailure = { kind: 'offline' };
const UNEXPLAINED_REJECTION: RequestFailure = {
  kind: 'rejected',
  message: 'Something went wrong. Please try again.',
};
const EXHAUSTED_QUOTA: RequestFailure = {
  kind: 'rateLimited',
  message: 'Vitrine is too busy right now. Please try again later.',
};
const FIRESTORE_REJECTION_CODES = ['permission-denied', 'invalid-argument', 'not-found'];
// The Functions SDK sends no token when its refresh fails, which the server calls unauthenticated.
const FUNCTIONS_CONNECTION_CODES = ['functions/deadline-exceeded', 'functions/unauthenticated'];

/** Returns the failure that the `details` of a Cloud Function's error explain, if they do. */
export function parseErrorDetails(details: unknown): RequestFailure | null {
  const { userMessage, retryAt } = callableErrorDetailsSchema.safeParse(details).data ?? {};
  if (userMessage === undefined) return null;
  return { kind: retryAt === undefined ? 'rejected' : 'rateLimited', message: userMessage };
}

function convertFunctionsError(error: FunctionsError): RequestFailure {
  const explainedFailure = parseErrorDetails(error.details);
  if (explainedFailure) return explainedFailure;

  // A failed fetch has the same code as a server fault; only its HTTP status of 0 differs.
  const hasNoResponse = error.message.endsWith('[0]');
  if (hasNoResponse || FUNCTIONS_CONNECTION_CODES.includes(error.code)) return OFFLINE;
  return UNEXPLAINED_REJECTION;
}

/**
 * Classifies what a request threw. Anything but a definite refusal counts as `offline`, because a
 * connection that breaks within a response body surfaces as a plain `TypeError` or `SyntaxError`.
 */
export function convertToFailure(error: unknown): RequestFailure {
  if (error instanceof RequestError) return error.failure;
  if (error instanceof FunctionsError) return convertFunctionsError(error);
  if (error instanceof ZodError) return UNEXPLAINED_REJECTION;
  if (error instanceof FirebaseError) {
    if (error.code === 'resource-exhausted') return EXHAUSTED_QUOTA;
    if (FIRESTORE_REJECTION_CODES.includes(error.code)) return UNEXPLAINED_REJECTION;
  }
  return OFFLINE;
}
