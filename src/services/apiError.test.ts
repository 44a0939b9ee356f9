import {ApiError, getErrorText, isRetryableError} from './apiError';

function createError(status: number | null, details = {}) {
  return new ApiError({status, code: 'error', message: 'internal', ...details});
}

describe('getErrorText', () => {
  it('names the connection for a network error', () => {
    const error = createError(null, {code: 'network_error'});
    expect(getErrorText(error)).toMatch(/Check your connection/);
  });

  it('rounds Retry-After up to whole minutes', () => {
    const error = createError(429, {retryAfterS: 841});
    expect(getErrorText(error)).toMatch(/in 15 minutes/);
  });

  it.each([createError(400), createError(500), new Error('internal')])(
    'never returns the technical message (%#)',
    error => {
      expect(getErrorText(error)).not.toMatch(/internal/);
    },
  );
});

describe('isRetryableError', () => {
  it.each([
    [null, true],
    [429, true],
    [503, true],
    [401, false],
    [422, false],
  ])('for status %s returns %s', (status, expected) => {
    expect(isRetryableError(createError(status))).toBe(expected);
  });
});
