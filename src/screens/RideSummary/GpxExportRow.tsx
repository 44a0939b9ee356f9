import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Banner, ListRow} from '../../components';
import {getErrorText} from '../../services/apiError';
import {useExportGpx} from '../../services/rideActions.api';
import type {Ride} from '../../services/rides.api';
import {useTheme} from '../../theme';

export function GpxExportRow({ride}: {ride: Ride}): ReactElement | null {
  const {colors} = useTheme();
  const exportGpx = useExportGpx(ride);
  if (ride.polylines.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="file-export-outline"
        title="Export GPX"
        subtitle="With heart rate, cadence and power"
        accessory={
          exportGpx.isPending ? (
            <ActivityIndicator color={colors.primary} />
          ) : undefined
        }
        onPress={exportGpx.isPending ? undefined : exportGpx.mutate}
      />
      {exportGpx.error && (
        <Banner tone="error" message={getErrorText(exportGpx.error)} />
      )}
    </>
  );
}
