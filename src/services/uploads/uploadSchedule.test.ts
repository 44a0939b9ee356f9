import {ApiError} from '../apiError';
import {calculateRetryDelayMs} from './uploadSchedule';

describe('calculateRetryDelayMs', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [1, 2_000],
    [2, 4_000],
    [5, 32_000],
    [2_000, 300_000],
  ])('after attempt %i waits at most %i ms', (attemptCount, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(0);

    expect(calculateRetryDelayMs(attemptCount, null)).toBe(expectedMs);
  });

  it('shortens the delay by up to a quarter', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);

    expect(calculateRetryDelayMs(1, null)).toBe(1_500);
  });

  it('waits at least as long as Retry-After', () => {
    const error = new ApiError({
      status: 429,
      code: 'rate_limited',
      message: '',
      retryAfterS: 90,
    });

    expect(calculateRetryDelayMs(1, error)).toBe(90_000);
  });
});
