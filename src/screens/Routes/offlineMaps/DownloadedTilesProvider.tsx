import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {DownloadedTilesContext} from '../../../components/map';
import {useAppServices} from '../../../core/AppServicesContext';

const SEPARATOR = '\n';

/** Makes every map draw the downloaded tile packs. */
export function DownloadedTilesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {tilePacks} = useAppServices();
  // A string compares by value, so a download's progress does not reload the maps.
  const joinedUrls = useSyncExternalStore(tilePacks.subscribe, () =>
    tilePacks
      .getPacks()
      .flatMap(pack => pack.tilesUrl ?? [])
      .join(SEPARATOR),
  );
  const urls = useMemo(
    () => joinedUrls.split(SEPARATOR).filter(Boolean),
    [joinedUrls],
  );
  return (
    <DownloadedTilesContext value={urls}>{children}</DownloadedTilesContext>
  );
}
