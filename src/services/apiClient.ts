import createClient, {type Client} from 'openapi-fetch';
import {ApiError, createNetworkError} from './apiError';
import type {components, paths} from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

/** Every call either resolves with a 2xx response or throws `ApiError`. */
export type ApiClient = Client<paths>;
export type Schemas = components['schemas'];

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called with the token that the server answered with HTTP 401. */
  onUnauthorized(token: string): void;
}

export function createAuthHeaders(token: string): {Authorization: string} {
  return {Authorization: BEARER_PREFIX + token};
}

/** Pass the result as a call's `fetch` option to replace the default timeout. */
export function createTimeoutFetch(
  timeoutMs: number,
): (request: Request) => Promise<Response> {
  return async request => {
    // React Native has neither AbortSignal.timeout nor AbortSignal.any.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await fetch(request, {signal: controller.signal});
    } catch (error) {
      throw controller.signal.aborted
        ? new ApiError({
            status: null,
            code: 'timeout',
            message: `No response within ${timeoutMs} ms`,
          })
        : createNetworkError(error);
    } finally {
      clearTimeout(timer);
    }
  };
}

export async function parseErrorResponse(
  response: Response,
): Promise<ApiError> {
  // A proxy's error page is not JSON.
  const body = await response.json().catch(() => null);
  return new ApiError({
    status: response.status,
    code: body?.code ?? 'http_error',
    message: body?.message ?? `HTTP ${response.status}`,
    fields: body?.fields,
    retryAfterS: Number(response.headers.get('Retry-After')) || null,
  });
}

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl,
    fetch: createTimeoutFetch(DEFAULT_TIMEOUT_MS),
  });
  client.use({
    onRequest({request}) {
      const token = getToken();
      if (token !== null && !request.headers.has('Authorization')) {
        request.headers.set('Authorization', BEARER_PREFIX + token);
      }
    },
    async onResponse({request, response}) {
      if (response.ok) {
        return;
      }
      const authorization = request.headers.get('Authorization');
      if (response.status === 401 && authorization !== null) {
        onUnauthorized(authorization.slice(BEARER_PREFIX.length));
      }
      throw await parseErrorResponse(response);
    },
  });
  return client;
}

/** Unwraps the body of a call that returns one: `getData(api.GET('/users/me'))`. */
export async function getData<Data>(
  call: Promise<{data?: Data; response: Response}>,
): Promise<Data> {
  const {data, response} = await call.catch(error => {
    // The connection can also break after the headers, while the body is being read.
    throw error instanceof ApiError ? error : createNetworkError(error);
  });
  if (data === undefined) {
    throw new ApiError({
      status: response.status,
      code: 'empty_response',
      message: `HTTP ${response.status} response has no body`,
    });
  }
  return data;
}
