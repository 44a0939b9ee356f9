import type {FileSystem} from '../../src/platform/files';
import {downloadFile, uploadFile} from './fileTransfer';

export type Bytes = Uint8Array<ArrayBuffer>;

/** File contents by path. A file is a list of chunks, so that appending copies no bytes. */
export type FileChunks = Map<string, Bytes[]>;

export interface FakeFileSystem extends FileSystem {
  readBytes(path: string): Promise<Bytes>;
  writeBytes(path: string, bytes: Bytes): Promise<void>;
  /** While true, every write rejects with ENOSPC. */
  setStorageFull(isFull: boolean): void;
  isStorageFull(): boolean;
}

export interface FakeFileSystemOptions {
  initialFiles?: FileChunks;
  /** Awaited after every change; `chunks` is null for a removed file. */
  persistFile?: (path: string, chunks: Bytes[] | null) => Promise<void>;
}

function countBytes(chunks: Bytes[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

function encodeText(text: string): Bytes {
  return new TextEncoder().encode(text);
}

/** Directories are implicit: one exists while it contains a file. */
export function createFakeFileSystem({
  initialFiles: files = new Map(),
  persistFile,
}: FakeFileSystemOptions = {}): FakeFileSystem {
  let isStorageFull = false;

  function getChunks(path: string): Bytes[] {
    const chunks = files.get(path);
    if (chunks === undefined) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return chunks;
  }

  /** Returns `path` itself if it is a file, or else the files below it. */
  function findFilePaths(path: string): string[] {
    return [...files.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
  }

  async function write(
    path: string,
    newChunks: Bytes[],
    mode: 'append' | 'replace',
  ): Promise<void> {
    if (isStorageFull) {
      throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    }
    const chunks = mode === 'append' ? (files.get(path) ?? []) : [];
    chunks.push(...newChunks);
    files.set(path, chunks);
    await persistFile?.(path, chunks);
  }

  async function readBytes(path: string): Promise<Bytes> {
    const chunks = getChunks(path);
    const bytes = new Uint8Array(countBytes(chunks));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  function writeBytes(path: string, bytes: Bytes): Promise<void> {
    return write(path, [bytes], 'replace');
  }

  async function remove(path: string): Promise<void> {
    const filePaths = findFilePaths(path);
    filePaths.forEach(filePath => files.delete(filePath));
    await Promise.all(filePaths.map(filePath => persistFile?.(filePath, null)));
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    exists: async path => findFilePaths(path).length > 0,
    getSizeBytes: async path => countBytes(getChunks(path)),
    async listDirectory(path) {
      const names = findFilePaths(path).flatMap(filePath =>
        filePath.slice(path.length + 1).split('/', 1),
      );
      return [...new Set(names)];
    },
    readBytes,
    readText: async path => new TextDecoder().decode(await readBytes(path)),
    writeBytes,
    writeText: (path, text) => writeBytes(path, encodeText(text)),
    appendText: (path, text) => write(path, [encodeText(text)], 'append'),
    appendFile: async (sourcePath, targetPath) =>
      write(targetPath, [await readBytes(sourcePath)], 'append'),
    async move(sourcePath, targetPath) {
      const chunks = getChunks(sourcePath);
      files.set(targetPath, chunks);
      await Promise.all([
        persistFile?.(targetPath, chunks),
        remove(sourcePath),
      ]);
    },
    remove,
    upload: async request =>
      uploadFile(request, await readBytes(request.file.path)),
    download: request => downloadFile(request, writeBytes),
    getUri: async path => URL.createObjectURL(new Blob(getChunks(path))),
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
    isStorageFull: () => isStorageFull,
  };
}
