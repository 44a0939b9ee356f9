import type {ReactElement} from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  type IconName,
  ListRow,
  ScreenLayout,
  Text,
} from '../../components';
import type {Permission} from '../../hooks/usePermission';
import {usePlatform} from '../../platform/PlatformContext';
import type {BackgroundSetup} from './useBackgroundSetup';

interface PermissionItemProps {
  icon: IconName;
  title: string;
  reason: string;
  requestLabel: string;
  permission: Permission;
}

function PermissionItem({
  icon,
  title,
  reason,
  requestLabel,
  permission: {status, request},
}: PermissionItemProps): ReactElement {
  if (status === 'granted') {
    return (
      <ListRow icon="check" tone="success" title={title} subtitle="Allowed" />
    );
  }
  const isBlocked = status === 'blocked';
  return (
    <Column gap="sm">
      <ListRow icon={icon} title={title} subtitle={reason} />
      <Button
        label={isBlocked ? 'Open settings' : requestLabel}
        accessibilityLabel={
          isBlocked ? `Open settings: ${title}` : requestLabel
        }
        variant="secondary"
        size="small"
        onPress={request}
      />
    </Column>
  );
}

interface BackgroundChecklistProps {
  setup: BackgroundSetup;
  onSkip: () => void;
}

/** Every item is optional: a ride with the screen on records without them. */
export function BackgroundChecklist({
  setup,
  onSkip,
}: BackgroundChecklistProps): ReactElement {
  const {foregroundService} = usePlatform();
  return (
    <ScreenLayout
      title="Record a ride"
      footer={<Button label="Not now" variant="plain" onPress={onSkip} />}>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="title">
            Keep recording in your pocket
          </Text>
          <Text color="textMuted">
            These stop your phone from cutting a ride short when the screen is
            locked.
          </Text>
        </Column>
        <Divider />
        <PermissionItem
          icon="map-marker-path"
          title="Background location"
          reason="Your track carries on with the screen off or in another app."
          requestLabel="Allow all the time"
          permission={setup.backgroundLocation}
        />
        <Divider />
        <PermissionItem
          icon="bell-outline"
          title="Notifications"
          reason="See that a ride is recording and get back to it in one tap."
          requestLabel="Allow notifications"
          permission={setup.notifications}
        />
        {setup.isBatteryRestricted && (
          <>
            <Divider />
            <Column gap="sm">
              <ListRow
                icon="battery-charging-high"
                title="Battery use"
                subtitle="Set Chainring to Unrestricted so long rides aren’t stopped."
              />
              <Button
                label="Open battery settings"
                variant="secondary"
                size="small"
                onPress={foregroundService.openBatterySettings}
              />
            </Column>
          </>
        )}
      </Card>
    </ScreenLayout>
  );
}
