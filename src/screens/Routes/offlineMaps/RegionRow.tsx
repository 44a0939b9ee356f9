import type {ReactElement} from 'react';
import {
  Column,
  IconButton,
  ListRow,
  ProgressBar,
  Text,
} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {
  findPack,
  type Region,
  type TilePack,
} from '../../../services/tilePacks';
import {formatPackProgress, formatSize, getPackErrorText} from './packText';

interface RegionRowProps {
  region: Region;
  /** Every version of the region that is on the phone. */
  packs: TilePack[];
  onRemove: () => void;
}

function getSubtitle(region: Region, packs: TilePack[]): string {
  const pack = findPack(packs, region);
  const size = formatSize(region.sizeBytes);
  if (region.isBundled) {
    return 'Comes with the app';
  }
  if (pack === undefined) {
    return packs.some(({status}) => status === 'ready')
      ? `Update available · ${size}`
      : size;
  }
  if (pack.status === 'ready') {
    return size;
  }
  return pack.status === 'downloading'
    ? formatPackProgress(pack)
    : `Paused at ${formatPackProgress(pack)}`;
}

export function RegionRow({
  region,
  packs,
  onRemove,
}: RegionRowProps): ReactElement {
  const {tilePacks} = useAppServices();
  const pack = findPack(packs, region);
  const isReady = region.isBundled || pack?.status === 'ready';
  const isDownloading = pack?.status === 'downloading';
  return (
    <Column gap="xs">
      <ListRow
        icon={isReady ? 'map-check-outline' : 'map-outline'}
        tone={isReady ? 'success' : 'primary'}
        title={region.name}
        subtitle={getSubtitle(region, packs)}
        accessory={
          <>
            {packs.length > 0 && !isDownloading && (
              <IconButton
                icon="delete-outline"
                label={`Remove ${region.name}`}
                variant="floating"
                size="small"
                onPress={onRemove}
              />
            )}
            {!isReady && (
              <IconButton
                icon={isDownloading ? 'pause' : 'download'}
                label={`${isDownloading ? 'Pause' : 'Download'} ${region.name}`}
                variant="secondary"
                size="small"
                onPress={() =>
                  isDownloading
                    ? tilePacks.pause(region)
                    : tilePacks.download(region)
                }
              />
            )}
          </>
        }
      />
      {pack && !isReady && (
        <ProgressBar
          label={`Download of ${region.name}`}
          fraction={pack.downloadedBytes / region.sizeBytes}
        />
      )}
      {pack?.status === 'failed' && (
        <Text role="alert" variant="caption" color="error">
          {getPackErrorText(pack)}
        </Text>
      )}
    </Column>
  );
}
