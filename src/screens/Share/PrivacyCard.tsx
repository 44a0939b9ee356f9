import type {ReactElement} from 'react';
import {Banner, Card, SwitchRow} from '../../components';
import {useHiddenZone} from '../../services/sharing.api';

interface PrivacyCardProps {
  areEndsHidden: boolean;
  isRouteEmpty: boolean;
  onChange: (areEndsHidden: boolean) => void;
}

export function PrivacyCard({
  areEndsHidden,
  isRouteEmpty,
  onChange,
}: PrivacyCardProps): ReactElement {
  const zoneQuery = useHiddenZone();
  return (
    <Card>
      <SwitchRow
        icon="shield-home-outline"
        title="Hide start and finish"
        subtitle="Even if you pass them mid-ride"
        value={areEndsHidden}
        onChange={onChange}
      />
      {!areEndsHidden && (
        <Banner
          tone="warning"
          icon="eye-outline"
          message="Anyone who sees this can tell where you started and finished."
        />
      )}
      {isRouteEmpty && zoneQuery.data && (
        <Banner
          icon="eye-off-outline"
          message="This ride stays close to its start and finish, so the whole route is hidden."
        />
      )}
      {isRouteEmpty && !zoneQuery.data && zoneQuery.isError && (
        <Banner
          icon="cloud-off-outline"
          message="The whole route is hidden until you’re back online."
          action={{label: 'Retry', onPress: zoneQuery.refetch}}
        />
      )}
    </Card>
  );
}
