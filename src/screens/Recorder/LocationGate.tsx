import type {ReactElement} from 'react';
import {Card, EmptyState, ListRow, ScreenLayout} from '../../components';
import type {Permission} from '../../hooks/usePermission';

/** Explains the location permission before the system prompt, and after a refusal. */
export function LocationGate({
  permission: {status, request},
}: {
  permission: Permission;
}): ReactElement {
  return (
    <ScreenLayout title="Record a ride">
      {status === 'blocked' ? (
        <EmptyState
          icon="map-marker-off-outline"
          tone="warning"
          title="Location is blocked"
          message="Chainring can’t record a ride without it. In Settings, allow location for Chainring and switch on precise location, then come back."
          action={{
            label: 'Open settings',
            icon: 'cog-outline',
            onPress: request,
          }}
        />
      ) : (
        <EmptyState
          icon="map-marker-radius-outline"
          title="Put your ride on the map"
          message="Chainring uses your precise location to draw your route and work out speed, distance, climbing and power."
          action={{label: 'Allow location', onPress: request}}
        />
      )}
      <Card>
        <ListRow
          icon="record-circle-outline"
          title="Saved only while you record"
          subtitle="Your track starts at Start and ends at Finish."
        />
        <ListRow
          icon="signal-off"
          title="No mobile signal needed"
          subtitle="Rides are kept on your phone and sync later."
        />
      </Card>
    </ScreenLayout>
  );
}
