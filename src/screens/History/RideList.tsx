import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {
  Banner,
  EmptyState,
  QueryView,
  Skeleton,
  Text,
  usePagePadding,
  useRefreshControl,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorText} from '../../services/apiError';
import {useRideList} from '../../services/rides.api';
import {createStyles, radii, spacing} from '../../theme';
import {createHistoryRows, formatWeek} from './historyRows';
import {RideRow} from './RideRow';

export function RideList(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const {uploadQueue} = useAppServices();
  const isOnline = useIsOnline();
  const query = useRideList();
  const rows = useMemo(() => createHistoryRows(query.data ?? []), [query.data]);
  const refreshControl = useRefreshControl(() => {
    uploadQueue.retryPending();
    return query.refetch();
  });
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      contentContainerStyle={usePagePadding()}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={query.fetchNextPage}
      renderItem={({item: row}) =>
        row.type === 'week' ? (
          <View style={styles.week}>
            <Text role="heading" variant="heading">
              {formatWeek(row.weekStart)}
            </Text>
          </View>
        ) : (
          <View style={[styles.ride, row.isLastOfWeek && styles.lastRide]}>
            <RideRow ride={row.ride} />
          </View>
        )
      }
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="bike"
              title="No rides yet"
              message="Your rides will be here, with their routes and what each week added up to."
              action={{
                label: 'Start ride',
                icon: 'play',
                onPress: () => navigation.navigate('Recorder'),
              }}
            />
          )}
        </QueryView>
      }
      ListFooterComponent={
        rows.length === 0 || !isOnline ? null : query.error ? (
          <Banner
            tone="error"
            message={getErrorText(query.error)}
            action={{label: 'Retry', onPress: query.refetch}}
          />
        ) : query.hasNextPage ? (
          <Skeleton cardCount={1} />
        ) : null
      }
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  week: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  ride: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  lastRide: {
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
