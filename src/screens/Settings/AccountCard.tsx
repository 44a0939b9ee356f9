import type {ReactElement} from 'react';
import {Card, ListRow, Pill} from '../../components';
import {useQueuedGroups} from './SyncQueueScreen';
import type {SettingsScreenProps} from './types';

function QueuePill(): ReactElement {
  const groups = useQueuedGroups();
  const failedCount = groups.filter(({status}) => status === 'failed').length;
  if (failedCount > 0) {
    return <Pill label={`${failedCount} failed`} tone="error" />;
  }
  return groups.length > 0 ? (
    <Pill label={`${groups.length} waiting`} tone="warning" />
  ) : (
    <Pill label="Up to date" tone="success" />
  );
}

export function AccountCard({
  navigation,
}: Pick<SettingsScreenProps<'SettingsHome'>, 'navigation'>): ReactElement {
  return (
    <Card title="Your data">
      <ListRow
        icon="sync"
        title="Sync queue"
        accessory={<QueuePill />}
        onPress={() => navigation.navigate('SyncQueue')}
      />
      <ListRow
        icon="shield-account-outline"
        title="What we collect"
        onPress={() => navigation.navigate('CollectedData')}
      />
      <ListRow
        icon="folder-zip-outline"
        title="Export your data"
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="scale-balance"
        title="Licences"
        onPress={() => navigation.navigate('Licences')}
      />
      <ListRow
        icon="account-remove-outline"
        tone="neutral"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
