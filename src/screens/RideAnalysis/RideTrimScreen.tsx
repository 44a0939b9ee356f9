import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {
  Button,
  ConfirmSheet,
  showToast,
  Stat,
  StatGrid,
} from '../../components';
import {findNearestIndex, Legend, Sparkline} from '../../components/charts';
import {
  createLineOverlay,
  LAYER_SLOTS,
  useMapPalette,
} from '../../components/map';
import {useUnits} from '../../hooks/useUnits';
import {getErrorText} from '../../services/apiError';
import {useTrimRide} from '../../services/rideActions.api';
import type {Ride, RideStreams} from '../../services/rides.api';
import {dataColors} from '../../theme';
import {formatTimer, getQuantity} from '../../utils/format';
import {useRouteSegments} from '../RideSummary/useRouteSegments';
import {MapPage} from './MapPage';
import {getStreamPosition} from './streams';
import {StreamScreenLayout} from './StreamScreenLayout';
import {TrimSlider} from './TrimSlider';

const MIN_DURATION_S = 10;

function RideTrim({
  ride,
  streams,
}: {
  ride: Ride;
  streams: RideStreams;
}): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const palette = useMapPalette();
  const trimRide = useTrimRide(ride.id);
  const durationS = ride.durationS ?? 0;
  const [startS, setStartS] = useState(0);
  const [endS, setEndS] = useState(durationS);
  const [isConfirming, setIsConfirming] = useState(false);
  const startIndex = findNearestIndex(streams.timeS, startS);
  const endIndex = findNearestIndex(streams.timeS, endS);
  const isKept = (index: number): boolean =>
    index >= startIndex && index <= endIndex;
  const removedS = durationS - (endS - startS);
  const keptDistanceM =
    (streams.distanceM[endIndex] ?? 0) - (streams.distanceM[startIndex] ?? 0);

  const segments = useRouteSegments(ride);
  const overlays = useMemo(
    () => [
      createLineOverlay(
        'untrimmed',
        segments,
        {...palette, track: dataColors.grey},
        LAYER_SLOTS.belowTrack,
      ),
    ],
    [segments, palette],
  );
  const keptPositions = streams.timeS.flatMap(
    (_, index) => (isKept(index) && getStreamPosition(streams, index)) || [],
  );
  // Speed shows a wait at the start or a drive home more plainly than elevation does.
  const [valuesTitle, values] = ride.distanceM
    ? ['Speed', streams.speedMs]
    : ['Power', streams.powerW];

  function confirmTrim(): void {
    // Unlike the callbacks of `mutate`, the promise settles after the new streams unmount this view.
    trimRide.mutateAsync({startS, endS}).then(
      () => {
        showToast('Ride trimmed');
        navigation.goBack();
      },
      () => undefined,
    );
  }

  return (
    <MapPage
      map={segments.length > 0 ? {segments: [keptPositions], overlays} : null}>
      <StatGrid>
        <Stat
          label="Distance"
          {...getQuantity(keptDistanceM, 'distance', units)}
        />
        <Stat label="Time" value={formatTimer(endS - startS)} />
        <Stat
          label="Cut off"
          value={formatTimer(removedS)}
          color={removedS > 0 ? 'error' : 'text'}
        />
      </StatGrid>
      <Sparkline
        height={72}
        series={[
          {values, color: dataColors.grey, strokeWidth: 1},
          {
            values: values.map((value, index) =>
              isKept(index) ? value : null,
            ),
            color: dataColors.blue,
            isFilled: true,
            strokeWidth: 1.5,
          },
        ]}
      />
      <Legend
        items={[
          {label: `${valuesTitle}, kept`, color: dataColors.blue},
          {label: 'Cut off', color: dataColors.grey},
        ]}
      />
      <TrimSlider
        edge="Start"
        valueS={startS}
        durationS={durationS}
        minS={0}
        maxS={endS - MIN_DURATION_S}
        onChange={setStartS}
      />
      <TrimSlider
        edge="End"
        valueS={endS}
        durationS={durationS}
        minS={startS + MIN_DURATION_S}
        maxS={durationS}
        onChange={setEndS}
      />
      <Button
        label="Trim ride"
        icon="content-cut"
        isDisabled={removedS === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Cut off ${formatTimer(removedS)}?`}
        message="That part of the ride will be gone for good. Your records, fitness and heat map will be worked out again."
        confirmLabel="Cut it off"
        isLoading={trimRide.isPending}
        error={trimRide.error ? getErrorText(trimRide.error) : undefined}
        onConfirm={confirmTrim}
        onCancel={() => setIsConfirming(false)}
      />
    </MapPage>
  );
}

export function RideTrimScreen(): ReactElement {
  return (
    <StreamScreenLayout title="Trim ride">
      {(ride, streams) => (
        <RideTrim key={ride.durationS} ride={ride} streams={streams} />
      )}
    </StreamScreenLayout>
  );
}
