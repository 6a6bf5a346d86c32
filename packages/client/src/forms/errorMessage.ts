import { convertToFailure } from '../requests/convertToFailure';
import { getFailureMessage } from '../requests/requestResult';

/** Returns the user's message for the `error` of a mutation. */
export function getErrorMessage(error: Error | null): string | null {
  return error && getFailureMessage(convertToFailure(error));
}
