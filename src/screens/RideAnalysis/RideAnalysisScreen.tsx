import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, SegmentedControl, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {Ride, RideStreams} from '../../services/rides.api';
import {formatQuantity, formatTimer} from '../../utils/format';
import {useRouteSegments} from '../RideSummary/useRouteSegments';
import {MapPage} from './MapPage';
import {type AxisKind, createStreamAxis} from './streamAxis';
import {StreamChart} from './StreamChart';
import {getStreamPosition, selectMeasuredStreams} from './streams';
import {StreamScreenLayout} from './StreamScreenLayout';

const AXIS_OPTIONS = [
  {value: 'distance', label: 'Distance'},
  {value: 'time', label: 'Time'},
] as const;

function RideAnalysis({
  ride,
  streams,
}: {
  ride: Ride;
  streams: RideStreams;
}): ReactElement {
  const units = useUnits();
  const segments = useRouteSegments(ride);
  const hasDistance = Boolean(ride.distanceM);
  const [axisKind, setAxisKind] = useState<AxisKind>(
    hasDistance ? 'distance' : 'time',
  );
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const axis = useMemo(
    () => createStreamAxis(streams, axisKind, units),
    [streams, axisKind, units],
  );
  const position = useMemo(
    () => getStreamPosition(streams, cursorIndex),
    [streams, cursorIndex],
  );
  return (
    <MapPage map={segments.length > 0 ? {segments, position} : null}>
      <Row>
        {cursorIndex === null ? (
          <Text variant="caption" color="textMuted" style={styles.readout}>
            Drag along a chart
          </Text>
        ) : (
          <Text variant="bodyStrong" style={styles.readout}>
            {formatQuantity(streams.distanceM[cursorIndex], 'distance', units)}{' '}
            · {formatTimer(streams.timeS[cursorIndex] ?? 0)}
          </Text>
        )}
        {hasDistance && (
          <View>
            <SegmentedControl
              label="Horizontal axis"
              options={AXIS_OPTIONS}
              value={axisKind}
              onChange={setAxisKind}
            />
          </View>
        )}
      </Row>
      {selectMeasuredStreams(streams).map(name => (
        <StreamChart
          key={name}
          name={name}
          ride={ride}
          streams={streams}
          axis={axis}
          cursorIndex={cursorIndex}
          onCursorChange={setCursorIndex}
        />
      ))}
    </MapPage>
  );
}

export function RideAnalysisScreen(): ReactElement {
  return (
    <StreamScreenLayout title="Analysis">
      {(ride, streams) => <RideAnalysis ride={ride} streams={streams} />}
    </StreamScreenLayout>
  );
}

const styles = StyleSheet.create({readout: {flex: 1}});
