import type {LocalFile} from './types';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  onProgress?: (fraction: number) => void;
}

/** Paths are absolute. Operations that write create missing parent directories. */
export interface FileSystem {
  /** Private to the app and never purged by the system. */
  readonly documentDirectory: string;
  /** Private to the app; the system purges it when storage is low. */
  readonly cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns entry names, or an empty array when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Appends the bytes of `sourcePath` to `targetPath`. */
  appendFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Replaces `targetPath` if it exists. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Resolves with any HTTP status; rejects on a network error. */
  upload(request: UploadRequest): Promise<{status: number; body: string}>;
  /** Resolves with any HTTP status; rejects on a network error. */
  download(request: DownloadRequest): Promise<{status: number}>;
  /** Returns a URI for `<Image>` or the video view. */
  getUri(path: string): Promise<string>;
}

export interface FilePicker {
  /** Copies the chosen files into the cache directory. Empty when cancelled. */
  pickFiles(options: {allowMultiple: boolean}): Promise<LocalFile[]>;
}
