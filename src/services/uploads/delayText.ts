import {ApiError} from '../apiError';

/** `error` is a retryable `ApiError`, or the failed write that removes a sent item from the queue. */
export function getDelayText(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'Your phone’s storage is full. Free up some space to finish syncing.';
  }
  return error.status === null
    ? 'Can’t reach Chainring. We’ll keep trying.'
    : 'Chainring is having trouble. We’ll keep trying.';
}
