import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import {BUNDLED_REGION_BOUNDS} from '../../../components/map';
import {useAppServices} from '../../../core/AppServicesContext';
import type {Bounds, LatLon} from '../../../platform/map';
import {useRegions, useTilePacks} from '../../../services/regions.api';
import {findPack, type Region} from '../../../services/tilePacks';
import {isInBounds} from '../../../utils/geo';
import {formatPackProgress, formatSize, getPackErrorText} from './packText';

interface RegionOfferProps {
  position: LatLon;
  /** Also says so when the server has no region at `position`. */
  isMissingRegionReported?: boolean;
}

function isInRegion(position: LatLon, region: Region): boolean {
  return isInBounds(position, region.bounds as Bounds);
}

function DownloadBanner({
  position,
  isMissingRegionReported,
}: RegionOfferProps): ReactElement | null {
  const {tilePacks} = useAppServices();
  const packs = useTilePacks();
  const {data: regions} = useRegions();
  const [region] = (regions ?? [])
    .filter(candidate => isInRegion(position, candidate))
    .sort((first, second) => first.sizeBytes - second.sizeBytes);
  if (region === undefined) {
    return regions && isMissingRegionReported ? (
      <Banner
        icon="map-marker-off-outline"
        message="Chainring has no street map here yet."
      />
    ) : null;
  }
  const pack = findPack(packs, region);
  const download = (): void => void tilePacks.download(region);
  if (pack?.status === 'downloading') {
    return (
      <Banner
        tone="primary"
        icon="download"
        message={`Downloading ${region.name}: ${formatPackProgress(pack)}`}
      />
    );
  }
  return pack?.status === 'failed' ? (
    <Banner
      tone="error"
      message={getPackErrorText(pack)}
      action={{label: 'Retry', onPress: download}}
    />
  ) : (
    <Banner
      tone="primary"
      icon="map-outline"
      message={`Get the map of ${region.name} (${formatSize(region.sizeBytes)}).`}
      action={{label: 'Download', onPress: download}}
    />
  );
}

/** Offers the smallest tile pack that covers `position`, unless the phone has a map of it. */
export function RegionOffer(props: RegionOfferProps): ReactElement | null {
  const packs = useTilePacks();
  const hasMap =
    isInBounds(props.position, BUNDLED_REGION_BOUNDS) ||
    packs.some(
      pack =>
        pack.status === 'ready' && isInRegion(props.position, pack.region),
    );
  return hasMap ? null : <DownloadBanner {...props} />;
}
