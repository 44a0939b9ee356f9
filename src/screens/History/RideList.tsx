import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {View} from 'react-native';
import {
  Column,
  QueryView,
  usePagePadding,
  useRefreshControl,
} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {isFilterActive, useRideList} from '../../services/rides.api';
import {useSyncNow} from '../../services/uploads/useUploads';
import {createStyles, radii, spacing} from '../../theme';
import {FilterBar} from './FilterBar';
import {createRideFilter, type FilterSelection} from './historyFilter';
import {createHistoryRows} from './historyRows';
import {NoRides} from './NoRides';
import {RecentWeeksCard} from './RecentWeeksCard';
import {NoMatchingRides, RideListFooter} from './RideListStates';
import {RideRow} from './RideRow';
import {WeekHeading} from './WeekHeading';

const SEARCH_DELAY_MS = 250;

export function RideList({header}: {header: ReactNode}): ReactElement {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<FilterSelection>({});
  const filter = createRideFilter(
    useDebouncedValue(searchText, SEARCH_DELAY_MS),
    selection,
  );
  const isFiltered = isFilterActive(filter);
  const query = useRideList(filter);
  const rows = useMemo(() => createHistoryRows(query.data ?? []), [query.data]);
  const oldestRide = query.data?.at(-1);
  const refreshControl = useRefreshControl(useSyncNow());

  function clearFilter(): void {
    setSearchText('');
    setSelection({});
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      contentContainerStyle={usePagePadding()}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={query.fetchNextPage}
      renderItem={({item: row}) =>
        row.type === 'week' ? (
          <View style={styles.week}>
            <WeekHeading
              weekStart={row.weekStart}
              rides={row.rides}
              isComplete={!query.hasNextPage || row.rides.at(-1) !== oldestRide}
            />
          </View>
        ) : (
          <View style={[styles.ride, row.isLastOfWeek && styles.lastRide]}>
            <RideRow ride={row.ride} />
          </View>
        )
      }
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          {(isFiltered || query.data?.length !== 0) && (
            <FilterBar
              searchText={searchText}
              selection={selection}
              onSearchTextChange={setSearchText}
              onSelectionChange={setSelection}
            />
          )}
          {!isFiltered && <RecentWeeksCard />}
        </Column>
      }
      ListEmptyComponent={
        <QueryView query={query}>
          {() =>
            isFiltered ? (
              <NoMatchingRides onClear={clearFilter} />
            ) : (
              <NoRides
                icon="bike"
                title="No rides yet"
                message="Record a ride or bring in your past ones. They’ll be here, week by week."
              />
            )
          }
        </QueryView>
      }
      ListFooterComponent={<RideListFooter query={query} />}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {marginBottom: spacing.md},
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
    // FlashList ignores a change of one point in a recycled row, which would leave a gap.
    marginTop: -1,
    backgroundColor: colors.surface,
  },
  lastRide: {
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
