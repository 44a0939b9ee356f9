import type {DownloadRequest, UploadRequest} from '../../src/platform/files';

export async function uploadFile(
  {url, headers, file, fields = {}, onProgress}: UploadRequest,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<{status: number; body: string}> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new File([bytes], file.name, {type: file.mimeType}));
  const response = await fetch(url, {method: 'POST', headers, body: form});
  onProgress?.(1);
  return {status: response.status, body: await response.text()};
}

export async function downloadFile(
  {url, headers, path, onProgress}: DownloadRequest,
  writeBytes: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>,
): Promise<{status: number}> {
  const response = await fetch(url, {headers});
  if (response.ok) {
    await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    onProgress?.(1);
  }
  return {status: response.status};
}
