import {uploadFiles, type UploadResultT} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';
import type {FileSystem, UploadRequest} from '../files';

async function writeMultipartBody(
  files: FileSystem,
  {file, fields = {}}: UploadRequest,
  bodyPath: string,
  boundary: string,
): Promise<void> {
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  // The name is percent-encoded, as React Native's FormData does it.
  const fileHeaders =
    `${partStart}"file"; filename="${encodeURIComponent(file.name)}"\r\n` +
    `Content-Type: ${file.mimeType}\r\n\r\n`;
  await files.writeText(bodyPath, fieldParts.join('') + fileHeaders);
  await files.appendFile(file.path, bodyPath);
  await files.appendText(bodyPath, `\r\n--${boundary}--\r\n`);
}

async function sendBody(
  {url, headers, onProgress}: UploadRequest,
  bodyPath: string,
  boundary: string,
): Promise<UploadResultT> {
  const job = uploadFiles({
    toUrl: url,
    headers,
    binaryStreamOnly: true,
    files: [
      {
        filepath: bodyPath,
        filename: boundary,
        filetype: `multipart/form-data; boundary=${boundary}`,
      },
    ],
    progress: ({jobId, totalBytesSent, totalBytesExpectedToSend}) => {
      // The library sends the progress of every upload to every listener.
      if (jobId === job.jobId) {
        onProgress?.(totalBytesSent / totalBytesExpectedToSend);
      }
    },
  });
  // The library rejects on a status of 400 or more, and resolves without one on a network error.
  const result = await job.promise.catch(
    (error: Error & {result?: UploadResultT}) =>
      error.result ?? Promise.reject(error),
  );
  if (!result.statusCode) {
    throw new Error('Upload failed: network error');
  }
  return result;
}

/**
 * Uploads with constant memory on iOS, where react-native-fs streams only a whole request body.
 * The body is assembled in the cache directory, so the file needs its own size in free storage.
 */
export async function uploadFromDisk(
  files: FileSystem,
  request: UploadRequest,
): ReturnType<FileSystem['upload']> {
  const boundary = uuid.v4();
  const bodyPath = `${files.cacheDirectory}/uploads/${boundary}`;
  try {
    await writeMultipartBody(files, request, bodyPath, boundary);
    const {statusCode, body} = await sendBody(request, bodyPath, boundary);
    return {status: statusCode, body};
  } finally {
    await files.remove(bodyPath);
  }
}
