import type {FakeNetwork} from '../fakes/network';
import type {paths} from '../../src/services/schema';

export const FAKE_API_BASE_URL = 'https://api.chainring.test';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type Operation<M extends Method, Path extends keyof paths> = NonNullable<
  paths[Path][Lowercase<M>]
>;

type JsonContent<Holder> = Holder extends {
  content: {'application/json': infer Body};
}
  ? Body
  : undefined;

type RequestBody<Op> = Op extends {requestBody?: infer Body}
  ? JsonContent<NonNullable<Body>>
  : undefined;

type SuccessBody<Op> = Op extends {responses: infer Responses}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface FakeRequest<Body = unknown> {
  /** The values of the `{name}` segments of the path template. */
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: Body;
}

type Handler<Op> = (
  request: FakeRequest<RequestBody<Op>>,
) => SuccessBody<Op> | Response | Promise<SuccessBody<Op> | Response>;

export interface FakeApi {
  /**
   * Answers `method` on the OpenAPI path template `path`; the latest handler wins.
   * A returned body is sent as HTTP 200, `undefined` as 204, and a `Response` as it is.
   * A handler that throws is a network error.
   */
  on<M extends Method, Path extends keyof paths>(
    method: M,
    path: Path,
    handler: Handler<Operation<M, Path>>,
  ): void;
  getRequests<M extends Method, Path extends keyof paths>(
    method: M,
    path: Path,
  ): FakeRequest<RequestBody<Operation<M, Path>>>[];
  /** Answers a request, or HTTP 404 if no handler matches it. */
  fetch(request: Request): Promise<Response>;
}

export function createErrorResponse(
  status: number,
  body: {code: string; message?: string; fields?: object},
  headers?: Record<string, string>,
): Response {
  return Response.json({message: body.code, ...body}, {status, headers});
}

function matchPath(template: string, url: URL): Record<string, string> | null {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(url.pathname);
  return match && {...match.groups};
}

export function createFakeApi(): FakeApi {
  const routes: {
    method: string;
    path: string;
    handler: (request: FakeRequest<never>) => unknown;
  }[] = [];
  const received: {method: string; url: URL; headers: Headers; text: string}[] =
    [];

  function matchRequest(
    {method, url, headers, text}: (typeof received)[number],
    route: {method: string; path: string},
  ): FakeRequest<never> | null {
    const params = method === route.method ? matchPath(route.path, url) : null;
    const isJson = headers.get('Content-Type') === 'application/json';
    return (
      params && {
        params,
        query: Object.fromEntries(url.searchParams),
        headers,
        body: (isJson && text ? JSON.parse(text) : undefined) as never,
      }
    );
  }

  return {
    on(method, path, handler) {
      routes.unshift({method, path, handler});
    },
    getRequests: (method, path) =>
      received.flatMap(entry => matchRequest(entry, {method, path}) ?? []),
    async fetch(request) {
      const entry = {
        method: request.method,
        url: new URL(request.url),
        headers: request.headers,
        text: await request.text(),
      };
      received.push(entry);
      for (const route of routes) {
        const match = matchRequest(entry, route);
        if (match !== null) {
          const result = await route.handler(match);
          if (result === undefined) {
            return new Response(null, {status: 204});
          }
          return result instanceof Response ? result : Response.json(result);
        }
      }
      return createErrorResponse(404, {
        code: 'not_found',
        message: `No fake handler for ${entry.method} ${entry.url.pathname}`,
      });
    },
  };
}

/** Routes the global `fetch` to `api`, failing every request while `network` is offline. */
export function installFakeApi(api: FakeApi, network: FakeNetwork): void {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init) => {
    if (!network.isOnline()) {
      throw new TypeError('Network request failed');
    }
    return api.fetch(new Request(input, init));
  });
}
