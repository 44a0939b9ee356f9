import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {
  QueryView,
  ScreenLayout,
  SegmentedControl,
  usePagePadding,
  useRefreshControl,
} from '../../components';
import type {RootStackParams} from '../../navigation/types';
import {useImport} from '../../services/imports.api';
import {createStyles, radii, spacing} from '../../theme';
import {ImportHero} from './ImportHero';
import {ResultRow} from './ResultRow';

const FILTER_OPTIONS = [
  {value: 'all', label: 'All files'},
  {value: 'refused', label: 'Skipped'},
] as const;

type Filter = (typeof FILTER_OPTIONS)[number]['value'];

export function ImportResultsScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'ImportResults'>): ReactElement {
  const styles = useStyles();
  const query = useImport(route.params.importId);
  const [filter, setFilter] = useState<Filter>('all');
  const results = (query.data?.results ?? []).filter(
    ({status}) => filter === 'all' || status === filter,
  );
  return (
    <ScreenLayout title="Import results" isScrollable={false}>
      <FlashList
        data={results}
        contentContainerStyle={usePagePadding()}
        refreshControl={useRefreshControl(query.refetch)}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <QueryView query={query}>
            {rideImport => (
              <ImportHero rideImport={rideImport}>
                {rideImport.refusedCount > 0 && (
                  <SegmentedControl
                    label="Files to show"
                    options={FILTER_OPTIONS}
                    value={filter}
                    onChange={setFilter}
                  />
                )}
              </ImportHero>
            )}
          </QueryView>
        }
        renderItem={({item, index}) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === results.length - 1 && styles.lastRow,
            ]}>
            <ResultRow result={item} />
          </View>
        )}
      />
    </ScreenLayout>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {paddingBottom: spacing.md},
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
