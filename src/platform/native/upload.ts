import type {FileSystem} from '../files';
import {convertPathToUri} from './fileUri';

/** Without a timeout, Android waits forever on a stalled connection. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** React Native streams a `{uri}` form part from disk. Unlike fetch, XMLHttpRequest reports progress. */
export const upload: FileSystem['upload'] = ({
  url,
  headers,
  file,
  fields = {},
  onProgress,
}) =>
  new Promise((resolve, reject) => {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', {
      uri: convertPathToUri(file.path),
      name: file.name,
      type: file.mimeType,
    });

    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({loaded, total}) =>
      onProgress?.(loaded / total);
    request.onload = () =>
      resolve({status: request.status, body: request.responseText});
    request.onerror = () => reject(new Error('Upload failed: network error'));
    request.ontimeout = () =>
      reject(new Error(`Upload timed out after ${UPLOAD_TIMEOUT_MS} ms`));
    request.send(form);
  });
