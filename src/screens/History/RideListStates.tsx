import type {ReactElement} from 'react';
import {Banner, EmptyState, Skeleton} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorText} from '../../services/apiError';
import type {useRideList} from '../../services/rides.api';

export function NoMatchingRides({
  onClear,
}: {
  onClear: () => void;
}): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No rides match"
      message="Try another word, or fewer filters."
      action={{label: 'Show all rides', onPress: onClear}}
    />
  );
}

export function RideListFooter({
  query,
}: {
  query: ReturnType<typeof useRideList>;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (!query.data?.length) {
    return null;
  }
  if (!isOnline) {
    return query.hasNextPage ? (
      <Banner
        icon="cloud-off-outline"
        message="Older rides will load when you’re back online."
      />
    ) : null;
  }
  if (query.error) {
    return (
      <Banner
        tone="error"
        message={getErrorText(query.error)}
        action={{label: 'Retry', onPress: query.refetch}}
      />
    );
  }
  return query.hasNextPage ? <Skeleton cardCount={1} /> : null;
}
