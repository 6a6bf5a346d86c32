import { z } from 'zod';

/** The `details` of an error thrown by a Cloud Function. */
export const callableErrorDetailsSchema = z.object({
  /** Shown to the user as it is. */
  userMessage: z.string().optional(),
  /** Set by a rate limit: epoch milliseconds from which a retry can succeed. */
  retryAt: z.number().optional(),
});
export type CallableErrorDetails = z.infer<typeof callableErrorDetailsSchema>;
