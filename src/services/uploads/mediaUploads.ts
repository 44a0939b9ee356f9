import type {FileSystem} from '../../platform/files';
import type {LocalFile} from '../../platform/types';
import {type TransferServices, uploadFile} from '../fileTransfer';
import type {UploadHandler} from './types';
import type {UploadQueue} from './uploadQueue';

interface MediaFields {
  /** Client-generated. It is also the id of the queue item. */
  id: string;
  /** The server deletes the file with this ride. */
  rideId?: string;
}

type MediaPayload = MediaFields & Omit<LocalFile, 'path'>;

/** Payloads hold no path, because iOS moves the document directory when the app is updated. */
export function getQueuedMediaPath(files: FileSystem, mediaId: string): string {
  return `${files.documentDirectory}/media/${mediaId}`;
}

/** Sends `file` to `POST /media` now. Throws `ApiError`, like any other call. */
export async function uploadMedia(
  services: TransferServices,
  file: LocalFile,
  {id, rideId}: MediaFields,
): Promise<void> {
  const fields = {id, ...(rideId !== undefined && {rideId})};
  await uploadFile(services, '/media', {file, fields});
}

interface NewMedia extends MediaFields {
  userId: string;
  groupId: string;
  label: string;
  file: LocalFile;
}

/** Moves `file` out of the cache and queues it. If that fails, `file` stays where it was. */
export async function enqueueMedia(
  queue: UploadQueue,
  files: FileSystem,
  {file: {path, ...fileFields}, rideId, ...upload}: NewMedia,
): Promise<void> {
  const queuedPath = getQueuedMediaPath(files, upload.id);
  const payload: MediaPayload = {...fileFields, id: upload.id, rideId};
  await files.move(path, queuedPath);
  try {
    await queue.enqueue({...upload, kind: 'media', payload});
  } catch (error) {
    await files.move(queuedPath, path);
    throw error;
  }
}

export function createMediaUploadHandler(
  services: TransferServices,
): UploadHandler<MediaPayload> {
  const {files} = services.platform;
  return {
    kind: 'media',
    upload: ({name, mimeType, ...fields}) =>
      uploadMedia(
        services,
        {name, mimeType, path: getQueuedMediaPath(files, fields.id)},
        fields,
      ),
    removeSource: ({id}) => files.remove(getQueuedMediaPath(files, id)),
  };
}
