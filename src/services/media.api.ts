import {useEffect, useState} from 'react';
import {useAppServices} from '../core/AppServicesContext';
import {useIsOnline} from '../hooks/useIsOnline';
import {downloadFile, type TransferServices} from './fileTransfer';
import {getQueuedMediaPath} from './uploads/mediaUploads';

/** Returns the path of the queued file or of a downloaded copy. */
async function loadMedia(
  services: TransferServices,
  mediaId: string,
): Promise<string> {
  const {files} = services.platform;
  const queuedPath = getQueuedMediaPath(files, mediaId);
  if (await files.exists(queuedPath)) {
    return queuedPath;
  }
  const path = `${files.cacheDirectory}/media/${mediaId}`;
  if (!(await files.exists(path))) {
    // Only a complete download gets the final path.
    const partialPath = `${path}.partial`;
    await downloadFile(services, `/media/${mediaId}`, {path: partialPath});
    await files.move(partialPath, path);
  }
  return path;
}

/** The URI for an `<Image>`, or null while it is unavailable. `localPath` is a file not yet queued. */
export function useMediaUri(
  mediaId: string,
  localPath?: string,
): string | null {
  const services = useAppServices();
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void Promise.resolve(localPath ?? loadMedia(services, mediaId))
      .then(path => services.platform.files.getUri(path))
      .catch(() => null)
      .then(loadedUri => isCurrent && setUri(loadedUri));
    return () => {
      isCurrent = false;
    };
  }, [services, isOnline, localPath, mediaId]);
  return uri;
}
