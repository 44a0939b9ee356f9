import {type ReactElement, useState} from 'react';
import {
  Card,
  ConfirmSheet,
  QueryView,
  ScreenLayout,
  Text,
} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {useRegions, useTilePacks} from '../../../services/regions.api';
import type {Region} from '../../../services/tilePacks';
import {formatSize} from './packText';
import {RegionRow} from './RegionRow';

export function OfflineMapsScreen(): ReactElement {
  const {tilePacks} = useAppServices();
  const query = useRegions();
  const packs = useTilePacks();
  const [regionToRemove, setRegionToRemove] = useState<Region | null>(null);

  // The server's version of a region comes last, and so replaces the phone's.
  const allRegions = [...packs.map(pack => pack.region), ...(query.data ?? [])];
  const regions = [
    ...new Map(allRegions.map(region => [region.id, region])).values(),
  ];
  const getPacks = ({id}: Region) =>
    packs.filter(pack => pack.region.id === id);
  const isOnPhone = (region: Region) =>
    region.isBundled || getPacks(region).length > 0;
  const ownRegions = regions.filter(isOnPhone);
  const otherRegions = regions.filter(region => !isOnPhone(region));
  const usedBytes = packs.reduce(
    (total, pack) => total + pack.downloadedBytes,
    0,
  );
  const renderRow = (region: Region) => (
    <RegionRow
      key={region.id}
      region={region}
      packs={getPacks(region)}
      onRemove={() => setRegionToRemove(region)}
    />
  );

  return (
    <ScreenLayout title="Offline maps" onRefresh={query.refetch}>
      {ownRegions.length > 0 && (
        <Card
          title="On this phone"
          accessory={usedBytes > 0 ? formatSize(usedBytes) : undefined}>
          {ownRegions.map(renderRow)}
        </Card>
      )}
      <QueryView query={query}>
        {() => (
          <Card title="More regions">
            <Text color="textMuted">
              {otherRegions.length > 0
                ? 'Download the places where you ride, and their streets show without a signal.'
                : 'You have every map there is for now. New regions will appear here.'}
            </Text>
            {otherRegions.map(renderRow)}
          </Card>
        )}
      </QueryView>
      {regionToRemove && (
        <ConfirmSheet
          isVisible
          title={`Remove ${regionToRemove.name}?`}
          message="Its streets won’t show until you download it again. Your rides and routes stay."
          confirmLabel="Remove map"
          onConfirm={() => {
            void tilePacks.remove(regionToRemove.id);
            setRegionToRemove(null);
          }}
          onCancel={() => setRegionToRemove(null)}
        />
      )}
    </ScreenLayout>
  );
}
