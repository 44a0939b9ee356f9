import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  QueryView,
  Row,
  showToast,
  ScreenLayout,
  Text,
  usePagePadding,
  useRefreshControl,
} from '../../components';
import {RouteThumbnail} from '../../components/map';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useUnits} from '../../hooks/useUnits';
import {usePlatform} from '../../platform/PlatformContext';
import {
  type RouteSummary,
  useImportRoute,
  useRouteList,
} from '../../services/routes.api';
import {spacing} from '../../theme';
import {formatDuration, formatQuantity} from '../../utils/format';
import {getRouteErrorText} from './routeText';
import type {RoutesScreenProps} from './types';

function RouteCard({
  route,
  onPress,
}: {
  route: RouteSummary;
  onPress: () => void;
}): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const units = useUnits();
  const ascent =
    route.elevGainM === null
      ? ''
      : ` · ${formatQuantity(route.elevGainM, 'elevation', units)} up`;
  return (
    <Card onPress={onPress} style={styles.item}>
      <Row>
        <RouteThumbnail
          polylines={[route.thumbnailPolyline]}
          size={isNarrowLayout ? 48 : 72}
        />
        <Column gap="none" isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="bodyStrong">
            {formatQuantity(route.distanceM, 'distance', units)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDuration(route.durationS)}
            {ascent}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function RouteListScreen({
  navigation,
}: RoutesScreenProps<'RouteList'>): ReactElement {
  const {filePicker} = usePlatform();
  const units = useUnits();
  const query = useRouteList();
  const importRoute = useImportRoute();
  const openRoute = ({id}: {id: string}): void =>
    navigation.navigate('RouteDetail', {routeId: id});
  const planAction = {
    label: 'Plan a route',
    icon: 'plus',
    onPress: () => navigation.navigate('RoutePlanner'),
  } as const;

  async function pickGpxFile(): Promise<void> {
    try {
      const [file] = await filePicker.pickFiles({allowMultiple: false});
      if (file) {
        importRoute.mutate(file, {onSuccess: openRoute});
      }
    } catch {
      showToast(
        'That file couldn’t be opened. Download it to your phone and try again.',
        'error',
      );
    }
  }

  return (
    <ScreenLayout
      title="Routes"
      isScrollable={false}
      actions={
        <Button
          label="Import"
          size="small"
          accessibilityLabel="Import a GPX file"
          variant="header"
          isDisabled={importRoute.isPending}
          onPress={pickGpxFile}
        />
      }
      footer={query.data?.length ? <Button {...planAction} /> : null}>
      <FlashList
        data={query.data}
        keyExtractor={route => route.id}
        contentContainerStyle={usePagePadding()}
        refreshControl={useRefreshControl(query.refetch)}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <RouteCard route={item} onPress={() => openRoute(item)} />
        )}
        ListHeaderComponentStyle={styles.item}
        ListHeaderComponent={
          importRoute.isPending ? (
            <Banner
              tone="primary"
              icon="map-search-outline"
              message="Matching your file to the roads…"
            />
          ) : importRoute.isError ? (
            <Banner
              tone="error"
              message={getRouteErrorText(importRoute.error, units)}
              action={{label: 'Dismiss', onPress: importRoute.reset}}
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="map-marker-path"
                title="No routes yet"
                message="Plan a route or import one, then ride it with turn-by-turn directions, even offline."
                action={planAction}>
                <Button
                  label="Import GPX"
                  variant="plain"
                  onPress={pickGpxFile}
                />
              </EmptyState>
            )}
          </QueryView>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({item: {marginBottom: spacing.md}});
