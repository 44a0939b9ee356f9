import type {LocalFile} from '../../src/platform/types';
import type {Bytes, FakeFileSystem} from './files';

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

/** Writes `content` to a unique path in the cache directory. */
export async function writeCacheFile(
  files: FakeFileSystem,
  {name, mimeType, bytes}: FileContent,
): Promise<LocalFile> {
  const path = `${files.cacheDirectory}/${crypto.randomUUID()}/${name}`;
  await files.writeBytes(path, bytes);
  return {path, name, mimeType};
}

export async function readFileContent(file: File): Promise<FileContent> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return {name: file.name, mimeType: file.type, bytes};
}
