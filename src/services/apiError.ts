interface ApiErrorDetails {
  status: number | null;
  code: string;
  message: string;
  fields?: Record<string, string[]>;
  retryAfterS?: number | null;
}

/** A failed API call: the server's `{code, message, fields}`, a network error or a timeout. */
export class ApiError extends Error {
  /** Null when no response arrived; `code` is then `network_error` or `timeout`. */
  readonly status: number | null;
  readonly code: string;
  /** Validation messages by request field name. */
  readonly fields: Record<string, string[]>;
  /** The response's `Retry-After` header. */
  readonly retryAfterS: number | null;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.retryAfterS = details.retryAfterS ?? null;
  }
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError({
    status: null,
    code: 'network_error',
    message: String(cause),
  });
}

/** True when the same request can succeed later: no response, HTTP 429 or HTTP 5xx. */
export function isRetryableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status === 429 || error.status >= 500)
  );
}

const DEFAULT_TEXT = 'Something went wrong. Please try again.';
const SERVER_ERROR_TEXT =
  'Chainring is having trouble right now. Try again in a moment.';

const TEXT_BY_CODE: Record<string, string> = {
  invalid_code: 'That code is wrong or has expired. Check the latest email.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  network_error: 'Can’t reach Chainring. Check your connection and try again.',
  route_too_short: 'Too little of this ride is visible for a flyover.',
  timeout: 'Chainring took too long to answer. Please try again.',
};

const TEXT_BY_STATUS: Record<number, string> = {
  401: 'You’ve been signed out. Sign in again to continue.',
  403: 'Your account doesn’t have access to this.',
  404: 'This is no longer available. It may have been deleted.',
  409: 'This changed in the meantime. Please try again.',
  413: 'That’s too large to upload.',
  422: 'Some of these details weren’t accepted. Check them and try again.',
};

function formatRetryTime(retryAfterS: number | null): string {
  if (retryAfterS === null) {
    return 'in a few minutes';
  }
  const minuteCount = Math.ceil(retryAfterS / 60);
  return minuteCount <= 1 ? 'in a minute' : `in ${minuteCount} minutes`;
}

/** Returns the on-screen text for any error. The server's `message` is technical and never shown. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return DEFAULT_TEXT;
  }
  const codeText = TEXT_BY_CODE[error.code];
  if (codeText !== undefined || error.status === null) {
    return codeText ?? DEFAULT_TEXT;
  }
  if (error.status === 429) {
    const cause = error.code === 'email_locked' ? 'wrong codes' : 'attempts';
    return `Too many ${cause}. Try again ${formatRetryTime(error.retryAfterS)}.`;
  }
  if (error.status >= 500) {
    return SERVER_ERROR_TEXT;
  }
  return TEXT_BY_STATUS[error.status] ?? DEFAULT_TEXT;
}
