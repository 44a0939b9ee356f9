import {ApiError} from '../apiError';
import type {UploadItem} from './types';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;
const MAX_JITTER_FRACTION = 0.25;

/**
 * Doubles with each failed attempt. The jitter keeps clients from retrying in step after an
 * outage, and `Retry-After` is a lower bound.
 */
export function calculateRetryDelayMs(
  attemptCount: number,
  error: unknown,
): number {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  const retryAfterS = error instanceof ApiError ? (error.retryAfterS ?? 0) : 0;
  return Math.max(
    backoffMs * (1 - MAX_JITTER_FRACTION * Math.random()),
    retryAfterS * 1000,
  );
}

/** Returns the first item of each of the user's groups, unless it has failed. */
export function selectSendableItems(
  items: UploadItem[],
  userId: string,
): UploadItem[] {
  const firstItemByGroupId = new Map<string, UploadItem>();
  for (const item of items) {
    if (item.userId === userId && !firstItemByGroupId.has(item.groupId)) {
      firstItemByGroupId.set(item.groupId, item);
    }
  }
  return [...firstItemByGroupId.values()].filter(
    item => item.status !== 'failed',
  );
}
