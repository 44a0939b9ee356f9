import {useEffect, useMemo, useState} from 'react';
import {useAppServices} from '../core/AppServicesContext';
import {useIsOnline} from '../hooks/useIsOnline';
import {
  getMediaHeaders,
  getQueuedMediaPath,
  type MediaDependencies,
} from './uploads/mediaUploads';

export function useMediaDependencies(): MediaDependencies {
  const {apiBaseUrl, platform, session} = useAppServices();
  return useMemo(
    () => ({apiBaseUrl, files: platform.files, session}),
    [apiBaseUrl, platform, session],
  );
}

/** Returns the path of the queued file or of a downloaded copy. */
async function loadMedia(
  dependencies: MediaDependencies,
  mediaId: string,
): Promise<string> {
  const {apiBaseUrl, files} = dependencies;
  const queuedPath = getQueuedMediaPath(files, mediaId);
  if (await files.exists(queuedPath)) {
    return queuedPath;
  }
  const path = `${files.cacheDirectory}/media/${mediaId}`;
  if (!(await files.exists(path))) {
    // Only a complete download gets the final path.
    const partialPath = `${path}.partial`;
    const {status} = await files.download({
      url: `${apiBaseUrl}/media/${mediaId}`,
      headers: getMediaHeaders(dependencies),
      path: partialPath,
    });
    if (status !== 200) {
      throw new Error(`Download of media ${mediaId} gave HTTP ${status}`);
    }
    await files.move(partialPath, path);
  }
  return path;
}

/** The URI for an `<Image>`, or null while it is unavailable. `localPath` is a file not yet queued. */
export function useMediaUri(
  mediaId: string,
  localPath?: string,
): string | null {
  const dependencies = useMediaDependencies();
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void Promise.resolve(localPath ?? loadMedia(dependencies, mediaId))
      .then(path => dependencies.files.getUri(path))
      .catch(() => null)
      .then(loadedUri => isCurrent && setUri(loadedUri));
    return () => {
      isCurrent = false;
    };
  }, [dependencies, isOnline, localPath, mediaId]);
  return uri;
}
