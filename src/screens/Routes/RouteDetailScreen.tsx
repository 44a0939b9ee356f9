import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {Button, Card, QueryView, ScreenLayout} from '../../components';
import {
  createHeaderMapStyle,
  HEADER_MAP_INSETS,
  BaseMap,
  createEndpointOverlay,
  createFitCamera,
  createRiderOverlay,
  createRouteOverlay,
  useMapPalette,
} from '../../components/map';
import {useAppServices} from '../../core/AppServicesContext';
import {createRouteLine, getPointAt} from '../../recording/guidance/routeLine';
import {type Route, useSavedRoute} from '../../services/routes.api';
import {createStyles} from '../../theme';
import {decodePolyline} from '../../utils/geo';
import {ElevationCard} from './ElevationCard';
import {RegionOffer} from './offlineMaps/RegionOffer';
import {RouteMenu} from './RouteMenu';
import {RouteStats} from './RouteStats';
import {TurnsCard} from './TurnsCard';
import type {RoutesScreenProps} from './types';

const MAP_HEIGHT = 340;

function RouteCards({route}: {route: Route}): ReactElement {
  const styles = useStyles();
  const palette = useMapPalette();
  const [cursorM, setCursorM] = useState<number | null>(null);
  const line = useMemo(
    () => createRouteLine(decodePolyline(route.polyline)),
    [route.polyline],
  );
  const camera = useMemo(
    () => createFitCamera(line.positions, HEADER_MAP_INSETS),
    [line],
  );
  const overlays = useMemo(
    () => [
      createRouteOverlay(line.positions, palette),
      createEndpointOverlay([line.positions], palette),
    ],
    [line, palette],
  );
  const cursorOverlays =
    cursorM === null
      ? []
      : [createRiderOverlay(getPointAt(line, cursorM), palette)];
  return (
    <>
      <BaseMap
        accessibilityLabel="Map of the route"
        camera={camera}
        overlays={[...overlays, ...cursorOverlays]}
        isInteractive={false}
        bottomInset={HEADER_MAP_INSETS.bottom}
        style={styles.map}
      />
      <Card style={styles.stats}>
        <RouteStats route={route} />
        <RegionOffer position={getPointAt(line, 0)} />
      </Card>
      {route.elevation && (
        <ElevationCard
          altitudesM={route.elevation.altitudesM}
          lengthM={route.distanceM}
          onCursorChange={setCursorM}
        />
      )}
      <TurnsCard route={route} />
    </>
  );
}

function StartButton({route}: {route: Route}): ReactElement {
  const navigation = useNavigation();
  const {guidance} = useAppServices();
  return (
    <Button
      icon="navigation-variant"
      label="Ride this route"
      onPress={() => {
        guidance.setRoute(route);
        navigation.navigate('Recorder', undefined, {pop: true, merge: true});
      }}
    />
  );
}

export function RouteDetailScreen({
  route: {params},
  navigation,
}: RoutesScreenProps<'RouteDetail'>): ReactElement {
  const query = useSavedRoute(params.routeId);
  const route = query.data;
  return (
    <ScreenLayout
      title={route?.name ?? 'Route'}
      hasGradient={!route}
      onRefresh={query.refetch}
      actions={
        route && (
          <RouteMenu
            route={route}
            onEdit={() => navigation.navigate('RoutePlanner', params)}
          />
        )
      }
      footer={route && <StartButton route={route} />}>
      <QueryView query={query}>{data => <RouteCards route={data} />}</QueryView>
    </ScreenLayout>
  );
}

const useStyles = createStyles(({colors}) => ({
  // The dark map is the colour of the dark surface.
  stats: {borderWidth: 1, borderColor: colors.border},
  map: createHeaderMapStyle(MAP_HEIGHT),
}));
