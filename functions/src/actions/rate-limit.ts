import { computeHash } from '../crypto';
import type { DocumentStore } from '../store/document-store';
import { RefusalError } from './refusal-error';

export interface RateLimit {
  name: string;
  windows: readonly { maxCount: number; durationMs: number }[];
}

interface RateLimitContext {
  store: DocumentStore;
  now: number;
}

function getLogId(limit: RateLimit, subject: string): string {
  return `${limit.name}_${computeHash(subject)}`;
}

/** Refuses with `rate_limited` and `retryAfterMs` when `subject` has filled a window. Returns the logged timestamps. */
export async function checkRateLimit(
  { store, now }: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<number[]> {
  const timestamps = (await store.get('rateLimits', getLogId(limit, subject)))?.timestamps ?? [];
  const retryAt = Math.max(
    ...limit.windows.map(
      ({ maxCount, durationMs }) => (timestamps.at(-maxCount) ?? -Infinity) + durationMs,
    ),
  );
  if (retryAt > now) {
    throw new RefusalError(
      'rate_limited',
      `rate limit ${limit.name} is exhausted until ${retryAt}`,
      {
        retryAfterMs: retryAt - now,
      },
    );
  }
  return timestamps;
}

/** Checks the limit, then logs one use. */
export async function consumeRateLimit(
  context: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const timestamps = await checkRateLimit(context, limit, subject);
  const longestDurationMs = Math.max(...limit.windows.map(({ durationMs }) => durationMs));
  context.store.set('rateLimits', {
    id: getLogId(limit, subject),
    timestamps: [
      ...timestamps.filter(timestamp => timestamp > context.now - longestDurationMs),
      context.now,
    ],
    purgeAt: context.now + longestDurationMs,
  });
}

/** Removes the use that was logged at `now`, after the limited operation failed. */
export async function refundRateLimit(
  { store, now }: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const log = await store.get('rateLimits', getLogId(limit, subject));
  if (log) {
    store.set('rateLimits', {
      ...log,
      timestamps: log.timestamps.filter(timestamp => timestamp !== now),
    });
  }
}
