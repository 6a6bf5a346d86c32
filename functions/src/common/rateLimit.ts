import {
  formatCount,
  MAX_CATALOG_EDITS_PER_HOUR,
  MAX_IMPORTED_DOLLS_PER_DAY,
  MAX_UPLOADS_PER_HOUR,
} from '@vitrine/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { createRequestError } from './errors';
import { getUserReference } from './references';

const RATE_LIMITS = {
  catalogEdit: {
    maxCount: MAX_CATALOG_EDITS_PER_HOUR,
    windowMs: HOUR_MS,
    label: 'catalog edits an hour',
  },
  upload: { maxCount: MAX_UPLOADS_PER_HOUR, windowMs: HOUR_MS, label: 'photos an hour' },
  importedDoll: {
    maxCount: MAX_IMPORTED_DOLLS_PER_DAY,
    windowMs: DAY_MS,
    label: 'imported dolls a day',
  },
};
export type RateLimitedAction = keyof typeof RATE_LIMITS;

const rateCounterSchema = z.object({ count: z.int(), windowEndsAt: z.number() });

export function getRateCounterReference(
  firestore: Firestore,
  userId: string,
  action: RateLimitedAction,
) {
  return getUserReference(firestore, userId).collection('rateCounters').doc(action);
}

function formatDelay(delayMs: number): string {
  return delayMs > HOUR_MS
    ? formatCount(Math.ceil(delayMs / HOUR_MS), 'hour')
    : formatCount(Math.ceil(delayMs / MINUTE_MS), 'minute');
}

/**
 * Adds `count` to the user's fixed window for `action`, or throws `resource-exhausted`. It reads
 * and then writes, so it must follow the transaction's other reads and precede its other writes.
 */
export async function consumeRateLimit(
  firestore: Firestore,
  transaction: Transaction,
  { userId, action, count = 1 }: { userId: string; action: RateLimitedAction; count?: number },
): Promise<void> {
  const { maxCount, windowMs, label } = RATE_LIMITS[action];
  const reference = getRateCounterReference(firestore, userId, action);
  const storedCounter = rateCounterSchema
    .optional()
    .parse((await transaction.get(reference)).data());
  const now = Date.now();
  const counter =
    storedCounter !== undefined && storedCounter.windowEndsAt > now
      ? storedCounter
      : { count: 0, windowEndsAt: now + windowMs };

  if (counter.count + count > maxCount) {
    const limitText = `${maxCount.toLocaleString('en-US')} ${label}`;
    const delayText = formatDelay(counter.windowEndsAt - now);
    throw createRequestError('resource-exhausted', `${action} is limited to ${maxCount}.`, {
      userMessage: `You have reached the limit of ${limitText}. Try again in ${delayText}.`,
      retryAt: counter.windowEndsAt,
    });
  }
  transaction.set(reference, { ...counter, count: counter.count + count });
}
