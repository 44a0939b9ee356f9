import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  Banner,
  Card,
  Column,
  HEADER_OVERLAP,
  QueryView,
  Row,
  Text,
  usePagePadding,
} from '../../components';
import {BaseMap, MapButton} from '../../components/map';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Bounds} from '../../platform/map';
import {getErrorText} from '../../services/apiError';
import {useHeatMap, useHeatMapLines} from '../../services/training.api';
import {darkTheme, radii, spacing, ThemeContext} from '../../theme';
import {formatCount} from '../../utils/format';
import {createHeatOverlay, HEAT_STEPS} from './heatOverlay';
import {NoRides} from './NoRides';

const TAB_INSET = HEADER_OVERLAP + 64;

function HeatLegend({rideCount}: {rideCount: number}): ReactElement {
  return (
    <Card style={styles.legend}>
      <Row justify="space-between" gap="sm">
        <Text variant="bodyStrong">Times ridden</Text>
        <Column isFlexible>
          <Text
            variant="caption"
            color="textMuted"
            align="right"
            numberOfLines={1}>
            {formatCount(rideCount, 'ride')} · private
          </Text>
        </Column>
      </Row>
      <Row gap="xs">
        {HEAT_STEPS.map(({minRideCount, color}) => (
          <Column key={minRideCount} gap="none" isFlexible>
            <View style={[styles.swatch, {backgroundColor: color}]} />
            <Text variant="caption" color="textMuted" align="center">
              {minRideCount === 1 ? '1' : `${minRideCount}+`}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

/** Dark in both appearances, so that a brighter line always means more rides. */
function HeatMap({
  bounds,
  rideCount,
}: {
  bounds: Bounds;
  rideCount: number;
}): ReactElement {
  const isOnline = useIsOnline();
  const [viewBounds, setViewBounds] = useState<Bounds | null>(null);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const [bottomInset, setBottomInset] = useState(0);
  const {data: lines, error, refetch} = useHeatMapLines(bounds, viewBounds);
  const overlays = useMemo(
    () => (lines ? [createHeatOverlay(lines)] : []),
    [lines],
  );
  const camera = useMemo(
    () => ({
      bounds,
      padding: {
        top: TAB_INSET + spacing.xl,
        right: spacing.xl,
        bottom: bottomInset + spacing.xl,
        left: spacing.xl,
      },
    }),
    [bounds, bottomInset],
  );
  return (
    <ThemeContext value={darkTheme}>
      <BaseMap
        accessibilityLabel="Heat map of your rides"
        camera={hasUserMoved ? null : camera}
        overlays={overlays}
        isInteractive
        bottomInset={bottomInset}
        onUserMove={() => setHasUserMoved(true)}
        onViewportChange={viewport => setViewBounds(viewport.bounds)}
        style={StyleSheet.absoluteFill}>
        <Column gap="sm" style={styles.footer}>
          {hasUserMoved && (
            <View style={styles.recenter}>
              <MapButton
                icon="fit-to-screen-outline"
                label="Recentre map"
                onPress={() => setHasUserMoved(false)}
              />
            </View>
          )}
          {error && isOnline && (
            <Banner
              tone="error"
              message={getErrorText(error)}
              action={{label: 'Retry', onPress: refetch}}
            />
          )}
          <View
            onLayout={event =>
              setBottomInset(event.nativeEvent.layout.height + spacing.md)
            }>
            <HeatLegend rideCount={rideCount} />
          </View>
        </Column>
      </BaseMap>
    </ThemeContext>
  );
}

export function HeatMapView({header}: {header: ReactNode}): ReactElement {
  const query = useHeatMap();
  const pagePadding = usePagePadding();
  const {bounds, rideCount = 0} = query.data ?? {};
  if (bounds) {
    return (
      <>
        <HeatMap bounds={bounds} rideCount={rideCount} />
        <View style={[pagePadding, styles.header]}>
          <View style={styles.tabs}>{header}</View>
        </View>
      </>
    );
  }
  return (
    <ScrollView
      contentContainerStyle={pagePadding}
      showsVerticalScrollIndicator={false}>
      <Column>
        {header}
        <QueryView query={query}>
          {() => (
            <NoRides
              icon="map-outline"
              title="Nothing on the map yet"
              message="Every outdoor ride is drawn here, brighter where you ride most. Only you can see it."
            />
          )}
        </QueryView>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {pointerEvents: 'box-none'},
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
  tabs: {
    borderRadius: radii.pill,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: darkTheme.colors.border,
  },
  recenter: {alignSelf: 'flex-end'},
  legend: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    backgroundColor: darkTheme.colors.header,
  },
  swatch: {height: 6, marginBottom: 2, borderRadius: radii.pill},
});
