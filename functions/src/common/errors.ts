import type { CallableErrorDetails } from '@vitrine/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { z } from 'zod';

/** Creates an error whose `message` is for developers and whose `details` are for the user. */
export function createRequestError(
  code: FunctionsErrorCode,
  message: string,
  details: CallableErrorDetails,
): HttpsError {
  return new HttpsError(code, message, details);
}

/** Returns the parsed `data`, or throws `invalid-argument` with the message that a form shows. */
export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw createRequestError('invalid-argument', z.prettifyError(result.error), {
    userMessage: result.error.issues[0]?.message,
  });
}
