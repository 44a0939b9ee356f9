import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {DownloadRequest, FileSystem, UploadRequest} from '../files';
import {convertPathToUri} from './fileUri';
import {uploadForm} from './uploadForm';
import {uploadFromDisk} from './uploadFromDisk';

/** The most bytes that pass through JavaScript in one call. */
const CHUNK_SIZE_BYTES = 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 200;
/** iOS holds a form in memory, several times over. */
const MAX_IOS_FORM_BYTES = 32 * 1024 * 1024;

function createParentDirectory(path: string): Promise<void> {
  return fs.mkdir(path.slice(0, path.lastIndexOf('/')));
}

async function getSizeBytes(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

async function appendFile(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await createParentDirectory(targetPath);
  const sizeBytes = await getSizeBytes(sourcePath);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const chunk = await fs.read(sourcePath, CHUNK_SIZE_BYTES, offset, 'base64');
    await fs.appendFile(targetPath, chunk, 'base64');
  }
}

async function move(sourcePath: string, targetPath: string): Promise<void> {
  await createParentDirectory(targetPath);
  // Android renames over an existing file atomically; iOS refuses to.
  if (Platform.OS === 'android' || !(await fs.exists(targetPath))) {
    await fs.moveFile(sourcePath, targetPath);
  } else if ((await getSizeBytes(sourcePath)) <= CHUNK_SIZE_BYTES) {
    // Overwriting leaves no moment without targetPath, should the app be killed.
    const content = await fs.readFile(sourcePath, 'base64');
    await fs.writeFile(targetPath, content, 'base64');
    await fs.unlink(sourcePath);
  } else {
    await fs.unlink(targetPath);
    await fs.moveFile(sourcePath, targetPath);
  }
}

async function upload(
  request: UploadRequest,
): ReturnType<FileSystem['upload']> {
  return Platform.OS === 'ios' &&
    (await getSizeBytes(request.file.path)) > MAX_IOS_FORM_BYTES
    ? uploadFromDisk(files, request)
    : uploadForm(request);
}

async function download({
  url,
  headers,
  path,
  onProgress,
}: DownloadRequest): ReturnType<FileSystem['download']> {
  await createParentDirectory(path);
  return new Promise((resolve, reject) => {
    fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) => {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // When iOS could resume a broken download, the library calls this and leaves `promise` pending.
      resumable: () => reject(new Error('Download failed: network error')),
    }).promise.then(({statusCode}) => resolve({status: statusCode}), reject);
  });
}

export const files: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  exists: fs.exists,
  getSizeBytes,
  listDirectory: async path =>
    (await fs.exists(path)) ? fs.readdir(path) : [],
  readText: path => fs.readFile(path, 'utf8'),
  async writeText(path, text) {
    await createParentDirectory(path);
    await fs.writeFile(path, text, 'utf8');
  },
  async appendText(path, text) {
    await createParentDirectory(path);
    await fs.appendFile(path, text, 'utf8');
  },
  appendFile,
  move,
  async remove(path) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },
  upload,
  download,
  getUri: async path => convertPathToUri(path),
};
