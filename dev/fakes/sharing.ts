import type {Sharing, ViewCapture} from '../../src/platform/sharing';
import type {LocalFile} from '../../src/platform/types';
import {writeCacheFile} from './cacheFile';
import type {EventLog} from './eventLog';
import type {FakeFileSystem} from './files';

const PNG_SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);

export interface FakeSharing extends Sharing {
  getSharedFiles(): LocalFile[];
}

export function createFakeSharing(eventLog: EventLog): FakeSharing {
  const sharedFiles: LocalFile[] = [];
  return {
    async shareFile(file) {
      sharedFiles.push(file);
      eventLog.append('share', file.name);
    },
    getSharedFiles: () => [...sharedFiles],
  };
}

/** Jest has no pixels to capture, so the file holds only the PNG signature. */
export function createFakeViewCapture(files: FakeFileSystem): ViewCapture {
  return {
    captureView: () =>
      writeCacheFile(files, {
        name: 'capture.png',
        mimeType: 'image/png',
        bytes: PNG_SIGNATURE,
      }),
  };
}
