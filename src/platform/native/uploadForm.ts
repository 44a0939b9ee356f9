import type {FileSystem} from '../files';
import {convertPathToUri} from './fileUri';

/**
 * The longest time without progress. Android would wait forever on a stalled connection, and a
 * limit on the total time would fail a large archive on a slow uplink.
 */
const STALL_TIMEOUT_MS = 120_000;

/**
 * Android streams a `{uri}` form part from disk; iOS reads it into native memory. Unlike fetch,
 * XMLHttpRequest reports progress.
 */
export const uploadForm: FileSystem['upload'] = ({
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
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => request.abort(), STALL_TIMEOUT_MS);
    }

    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({loaded, total}) => {
      restartStallTimer();
      onProgress?.(loaded / total);
    };
    request.onload = () =>
      resolve({status: request.status, body: request.responseText});
    request.onerror = () => reject(new Error('Upload failed: network error'));
    request.onabort = () =>
      reject(new Error(`Upload made no progress for ${STALL_TIMEOUT_MS} ms`));
    request.onloadend = () => clearTimeout(stallTimer);
    restartStallTimer();
    request.send(form);
  });
