import type {
  DownloadRequest,
  FileSystem,
  UploadRequest,
} from '../platform/files';
import {createAuthHeaders, parseErrorResponse} from './apiClient';
import {createNetworkError} from './apiError';
import type {Session} from './session';

/** Files go between the disk and the API natively, and fail with `ApiError` like other calls. */
export interface TransferServices {
  apiBaseUrl: string;
  platform: {files: FileSystem};
  session: Pick<Session, 'getState' | 'expireToken'>;
}

export async function uploadFile<Body>(
  services: TransferServices,
  apiPath: string,
  request: Omit<UploadRequest, 'url' | 'headers'>,
): Promise<Body> {
  const {body} = await transfer(services, headers =>
    services.platform.files.upload({
      ...request,
      url: services.apiBaseUrl + apiPath,
      headers,
    }),
  );
  return JSON.parse(body);
}

export async function downloadFile(
  services: TransferServices,
  apiPath: string,
  request: Omit<DownloadRequest, 'url' | 'headers'> & {
    headers?: Record<string, string>;
  },
): Promise<void> {
  await transfer(services, headers =>
    services.platform.files.download({
      ...request,
      url: services.apiBaseUrl + apiPath,
      headers: {...request.headers, ...headers},
    }),
  );
}

async function transfer<Result extends {status: number; body?: string}>(
  {session}: TransferServices,
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const {token} = session.getState();
  const result = await send(
    token === null ? {} : createAuthHeaders(token),
  ).catch(error => {
    throw createNetworkError(error);
  });
  if (result.status === 401 && token !== null) {
    void session.expireToken(token);
  }
  if (result.status >= 300) {
    throw await parseErrorResponse(
      new Response(result.body, {status: result.status}),
    );
  }
  return result;
}
