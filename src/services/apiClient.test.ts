import {createApiClient, createTimeoutFetch, getData} from './apiClient';

const fetchMock = jest.spyOn(globalThis, 'fetch');
const onUnauthorized = jest.fn();
const api = createApiClient({
  baseUrl: 'https://api.test',
  getToken: () => 'token-1',
  onUnauthorized,
});

function mockResponse(body: unknown, init?: ResponseInit) {
  fetchMock.mockResolvedValue(new Response(JSON.stringify(body), init));
}

function mockUnresponsiveServer() {
  fetchMock.mockImplementation(
    (_request, init) =>
      new Promise((_resolve, reject) =>
        init?.signal?.addEventListener('abort', () => reject(new Error())),
      ),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('returns the response body', async () => {
  mockResponse({id: 'user-1'});
  expect(await getData(api.GET('/users/me'))).toEqual({id: 'user-1'});
});

it('sends the token as a Bearer header', async () => {
  mockResponse({});
  await api.GET('/users/me');
  const request = fetchMock.mock.calls[0]?.[0] as Request;
  expect(request.headers.get('Authorization')).toBe('Bearer token-1');
});

it('throws the status, code and fields of an error response', async () => {
  const body = {code: 'invalid', message: 'Invalid', fields: {ftpW: ['high']}};
  mockResponse(body, {status: 422});
  await expect(api.GET('/users/me')).rejects.toMatchObject({
    status: 422,
    ...body,
  });
});

it('throws the status of an error response that is not JSON', async () => {
  fetchMock.mockResolvedValue(new Response('<html>', {status: 502}));
  await expect(api.GET('/users/me')).rejects.toMatchObject({status: 502});
});

it('throws network_error when fetch rejects', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  await expect(api.GET('/users/me')).rejects.toMatchObject({
    status: null,
    code: 'network_error',
  });
});

it('reports the token that received HTTP 401', async () => {
  mockResponse({}, {status: 401});
  await api.GET('/users/me').catch(() => undefined);
  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

it('times out after 15 s', async () => {
  mockUnresponsiveServer();
  const result = api.GET('/users/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toMatchObject({code: 'timeout'});
});

it('lets a call raise the timeout', async () => {
  mockUnresponsiveServer();
  const onError = jest.fn();
  void api.GET('/users/me', {fetch: createTimeoutFetch(30_000)}).catch(onError);
  await jest.advanceTimersByTimeAsync(29_000);
  expect(onError).not.toHaveBeenCalled();
});

it('reports a body that is cut off as a network error', async () => {
  fetchMock.mockResolvedValue(new Response('{"id": "us'));
  await expect(getData(api.GET('/users/me'))).rejects.toMatchObject({
    status: null,
    code: 'network_error',
  });
});
