import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  Chip,
  ListRow,
  Row,
  SegmentedControl,
  SkeletonLines,
} from '../../../components';
import {Sparkline} from '../../../components/charts';
import {useMapPalette} from '../../../components/map';
import {useUnits} from '../../../hooks/useUnits';
import type {LatLon} from '../../../platform/map';
import {isRetryableError} from '../../../services/apiError';
import {DISABLED_OPACITY, spacing} from '../../../theme';
import {useOpenCoach} from '../../Coach/useOpenCoach';
import {RecorderPanel} from '../../Recorder/RecorderPanel';
import {RouteStats} from '../RouteStats';
import {getRouteErrorText, PREFERENCE_OPTIONS} from '../routeText';
import {isPlanFull} from './plannerState';
import type {Planner} from './usePlanner';

function PlanSummary({planner}: {planner: Planner}): ReactElement {
  const {dispatch, draft, error, plan, selectedIndex} = planner;
  const units = useUnits();
  const {route: color} = useMapPalette();
  if (selectedIndex !== null) {
    return (
      <ListRow
        icon="cursor-move"
        title={`Point ${selectedIndex + 1}`}
        subtitle="Tap the map to move it there."
      />
    );
  }
  if (plan.waypoints.length < 2) {
    return plan.waypoints.length === 0 ? (
      <ListRow
        icon="gesture-tap"
        title="Tap the map to set your start"
        subtitle="Then add points, and the route follows the roads."
      />
    ) : (
      <ListRow
        icon="gesture-tap"
        title="Tap where you want to ride"
        subtitle="Tap a point to move or remove it."
      />
    );
  }
  if (error) {
    const action = isRetryableError(error)
      ? {label: 'Retry', onPress: planner.retry}
      : {label: 'Undo', onPress: () => dispatch({type: 'undo'})};
    return (
      <Banner
        tone="error"
        message={getRouteErrorText(error, units)}
        action={action}
      />
    );
  }
  if (!draft) {
    return <SkeletonLines />;
  }
  return (
    <View
      aria-busy={planner.isRouting}
      style={[styles.summary, planner.isRouting && styles.outdated]}>
      <RouteStats route={draft} />
      {draft.elevation && (
        <Sparkline
          height={40}
          series={[{values: draft.elevation.altitudesM, color, isFilled: true}]}
        />
      )}
      {isPlanFull(plan) && (
        <Banner message="That’s the most points a route can have." />
      )}
    </View>
  );
}

interface PlannerPanelProps {
  planner: Planner;
  riderPosition: LatLon | null;
  onSuggestLoop: () => void;
  onSave: () => void;
}

export function PlannerPanel({
  planner,
  riderPosition,
  onSuggestLoop,
  onSave,
}: PlannerPanelProps): ReactElement {
  const {dispatch, plan} = planner;
  const openCoach = useOpenCoach();
  const waypointCount = plan.waypoints.length;
  const start = plan.waypoints[0] ?? riderPosition;
  const controls =
    planner.selectedIndex === null ? (
      <Button
        label="Save route"
        isDisabled={!planner.draft || planner.isRouting}
        onPress={onSave}
      />
    ) : (
      <Row gap="sm">
        <Button
          label="Remove"
          icon="delete-outline"
          variant="destructive"
          style={styles.control}
          onPress={() => dispatch({type: 'removeSelected'})}
        />
        <Button
          label="Done"
          variant="secondary"
          style={styles.control}
          onPress={() => dispatch({type: 'select', index: null})}
        />
      </Row>
    );
  return (
    <RecorderPanel controls={controls}>
      <View style={styles.summaryBox}>
        <PlanSummary planner={planner} />
      </View>
      <SegmentedControl
        label="Roads to prefer"
        options={PREFERENCE_OPTIONS}
        value={planner.preference}
        onChange={planner.setPreference}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}>
        {waypointCount === 0 && riderPosition && (
          <Chip
            icon="crosshairs-gps"
            label="Start here"
            onPress={() => dispatch({type: 'place', position: riderPosition})}
          />
        )}
        {waypointCount > 1 && (
          <Chip
            icon="restore"
            label="Back to start"
            isSelected={plan.isLoop}
            onPress={() => dispatch({type: 'toggleLoop'})}
          />
        )}
        <Chip icon="auto-fix" label="Suggest a loop" onPress={onSuggestLoop} />
        <Chip
          icon="message-text-outline"
          label="Ask the coach"
          onPress={() =>
            openCoach({
              text: 'Plan a route',
              position: start ? {lat: start.lat, lon: start.lon} : undefined,
            })
          }
        />
      </ScrollView>
    </RecorderPanel>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the map still between one tap and the next.
  summaryBox: {minHeight: 68, justifyContent: 'center'},
  summary: {gap: spacing.sm},
  outdated: {opacity: DISABLED_OPACITY},
  control: {flex: 1},
  chipScroller: {marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
