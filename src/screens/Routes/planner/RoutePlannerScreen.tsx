import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import uuid from 'react-native-uuid';
import {
  Button,
  ConfirmSheet,
  Header,
  QueryView,
  ScreenLayout,
  Sheet,
} from '../../../components';
import {BUNDLED_REGION_BOUNDS} from '../../../components/map';
import type {MapViewport} from '../../../platform/map';
import {type Route, useSavedRoute} from '../../../services/routes.api';
import {decodePolyline, getBoundsCenter} from '../../../utils/geo';
import type {RoutesScreenProps} from '../types';
import {DEFAULT_LOOP_TARGET, LoopForm} from './LoopForm';
import {PlannerMap} from './PlannerMap';
import {PlannerPanel} from './PlannerPanel';
import {SaveRouteForm} from './SaveRouteForm';
import {usePlanner} from './usePlanner';
import {usePlannerCamera} from './usePlannerCamera';

type Navigation = RoutesScreenProps<'RoutePlanner'>['navigation'];

function PlannerView({
  navigation,
  savedRoute,
}: {
  navigation: Navigation;
  savedRoute?: Route;
}): ReactElement {
  const planner = usePlanner(savedRoute);
  const camera = usePlannerCamera(savedRoute?.waypoints ?? []);
  const [routeId] = useState(() => savedRoute?.id ?? uuid.v4());
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [sheet, setSheet] = useState<'loop' | 'save' | null>(null);
  const [loopTarget, setLoopTarget] = useState(DEFAULT_LOOP_TARGET);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [firstWaypoint] = planner.plan.waypoints;
  const closeSheet = (): void => setSheet(null);

  usePreventRemove(planner.hasChanges && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );
  // Leaves only after the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('RouteDetail', {routeId});
    }
  }, [isSaved, navigation, routeId]);

  return (
    <View style={styles.screen}>
      <Header
        title={savedRoute ? 'Edit route' : 'Plan a route'}
        onBack={navigation.goBack}
        actions={
          firstWaypoint && (
            <Button
              label="Clear"
              size="small"
              variant="header"
              onPress={() => planner.dispatch({type: 'replace', waypoints: []})}
            />
          )
        }
      />
      <PlannerMap
        planner={planner}
        camera={camera}
        viewport={viewport}
        onViewportChange={setViewport}
      />
      <PlannerPanel
        planner={planner}
        riderPosition={camera.riderPosition}
        onSuggestLoop={() => setSheet('loop')}
        onSave={() => setSheet('save')}
      />
      <Sheet
        isVisible={sheet === 'loop'}
        title="Suggest a loop"
        onClose={closeSheet}>
        <LoopForm
          start={
            firstWaypoint ??
            getBoundsCenter(viewport?.bounds ?? BUNDLED_REGION_BOUNDS)
          }
          startDescription={
            firstWaypoint ? 'your start' : 'the middle of the map'
          }
          preference={planner.preference}
          initialTarget={loopTarget}
          onFound={(loop, target) => {
            planner.dispatch({type: 'replace', waypoints: loop.waypoints});
            camera.fit(decodePolyline(loop.polyline));
            setLoopTarget(target);
            closeSheet();
          }}
        />
      </Sheet>
      <Sheet
        isVisible={sheet === 'save' && !isSaved}
        title="Save route"
        onClose={closeSheet}>
        {planner.draft && (
          <SaveRouteForm
            routeId={routeId}
            draft={planner.draft}
            savedName={savedRoute?.name}
            isLoop={planner.plan.isLoop}
            onSaved={() => setIsSaved(true)}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title="Leave without saving?"
        message="What you have planned here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep planning"
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction) {
            navigation.dispatch(blockedAction);
          }
        }}
        onCancel={() => setBlockedAction(null)}
      />
    </View>
  );
}

function SavedRoutePlanner({
  navigation,
  routeId,
}: {
  navigation: Navigation;
  routeId: string;
}): ReactElement {
  const query = useSavedRoute(routeId);
  return query.data ? (
    <PlannerView navigation={navigation} savedRoute={query.data} />
  ) : (
    <ScreenLayout title="Edit route">
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}

export function RoutePlannerScreen({
  navigation,
  route: {params},
}: RoutesScreenProps<'RoutePlanner'>): ReactElement {
  return params ? (
    <SavedRoutePlanner navigation={navigation} routeId={params.routeId} />
  ) : (
    <PlannerView navigation={navigation} />
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
