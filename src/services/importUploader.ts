import {onlineManager, type QueryClient} from '@tanstack/react-query';
import type {LocalFile, Unsubscribe} from '../platform/types';
import {createEmitter} from '../utils/emitter';
import {ApiError} from './apiError';
import {type TransferServices, uploadFile} from './fileTransfer';
import type {Session} from './session';

export const MAX_IMPORT_GB = 2;
const MAX_IMPORT_BYTES = MAX_IMPORT_GB * 1e9;
export const IMPORTS_QUERY_KEY = 'imports';

export interface ImportUpload {
  file: LocalFile;
  state: 'waiting' | 'uploading' | 'failed';
  percent: number;
  error?: unknown;
}

/**
 * Uploads picked files one at a time, whichever screen is open. It is separate from
 * the upload queue, so that a large archive never delays a recorded ride.
 */
export interface ImportUploader {
  getUploads(): readonly ImportUpload[];
  subscribe(listener: () => void): Unsubscribe;
  addFiles(files: LocalFile[]): void;
  retryUpload(file: LocalFile): void;
  /** Also deletes the picker's copy of the file. */
  removeUpload(file: LocalFile): void;
  stop(): void;
}

interface ImportUploaderDependencies extends TransferServices {
  queryClient: QueryClient;
  session: Session;
}

async function uploadImport(
  services: TransferServices,
  file: LocalFile,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const sizeBytes = await services.platform.files.getSizeBytes(file.path);
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ApiError({
      status: 413,
      code: 'payload_too_large',
      message: `File size must be at most ${MAX_IMPORT_BYTES} bytes, got ${sizeBytes}`,
    });
  }
  await uploadFile(services, '/rides/imports', {file, onProgress});
}

export function createImportUploader(
  dependencies: ImportUploaderDependencies,
): ImportUploader {
  const {platform, queryClient, session} = dependencies;
  const emitter = createEmitter();
  let uploads: readonly ImportUpload[] = [];

  function setUploads(nextUploads: readonly ImportUpload[]): void {
    uploads = nextUploads;
    emitter.emit();
    void uploadNextFile();
  }

  function updateUpload(file: LocalFile, changes: Partial<ImportUpload>): void {
    setUploads(
      uploads.map(upload =>
        upload.file === file ? {...upload, ...changes} : upload,
      ),
    );
  }

  function removeUploads(removedFiles: LocalFile[]): void {
    setUploads(uploads.filter(({file}) => !removedFiles.includes(file)));
    // The system purges the cache directory if this fails.
    void Promise.allSettled(
      removedFiles.map(({path}) => platform.files.remove(path)),
    );
  }

  async function uploadNextFile(): Promise<void> {
    const file = uploads.find(({state}) => state === 'waiting')?.file;
    const isBusy = uploads.some(({state}) => state === 'uploading');
    if (file === undefined || isBusy || !onlineManager.isOnline()) {
      return;
    }
    updateUpload(file, {state: 'uploading', percent: 0});
    try {
      await uploadImport(dependencies, file, fraction =>
        updateUpload(file, {percent: Math.floor(fraction * 100)}),
      );
      // The file's row stays until the list that replaces it has arrived.
      await queryClient.invalidateQueries({queryKey: [IMPORTS_QUERY_KEY]});
      removeUploads([file]);
    } catch (error) {
      const state = onlineManager.isOnline() ? 'failed' : 'waiting';
      updateUpload(file, {state, error});
    }
  }

  const stopFunctions = [
    onlineManager.subscribe(() => void uploadNextFile()),
    // One rider's files must not go to the next rider's account.
    session.subscribe(() => {
      if (session.getState().status !== 'signedIn') {
        removeUploads(uploads.map(({file}) => file));
      }
    }),
  ];

  return {
    getUploads: () => uploads,
    subscribe: emitter.subscribe,
    addFiles: pickedFiles =>
      setUploads([
        ...uploads,
        ...pickedFiles.map((file): ImportUpload => ({
          file,
          state: 'waiting',
          percent: 0,
        })),
      ]),
    retryUpload: file => updateUpload(file, {state: 'waiting'}),
    removeUpload: file => removeUploads([file]),
    stop: () => stopFunctions.forEach(stop => stop()),
  };
}
