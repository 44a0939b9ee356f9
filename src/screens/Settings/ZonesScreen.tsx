import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  QueryView,
  RingHero,
  ScreenLayout,
  Text,
} from '../../components';
import {getHrZoneRanges, getPowerZoneRanges} from '../../recording/metrics';
import {userKeys, useUser} from '../../services/users.api';
import {formatNumber} from '../../utils/format';
import {HistoryCard} from './history/HistoryCard';
import {formatWattsPerKg} from './RiderCard';
import type {SettingsScreenProps} from './types';
import {ZoneList} from './ZoneList';

export function ZonesScreen({
  navigation,
}: SettingsScreenProps<'ZoneSettings'>): ReactElement {
  const queryClient = useQueryClient();
  return (
    <ScreenLayout
      title="FTP and zones"
      onRefresh={() => queryClient.invalidateQueries({queryKey: userKeys.all})}>
      <QueryView query={useUser()}>
        {user => (
          <>
            <RingHero
              ring={{
                value: formatNumber(user.ftpW),
                label: 'watts FTP',
                fraction: 1,
                term: 'ftp',
              }}
              leftStat={{
                label: 'W/kg',
                value: formatWattsPerKg(user),
                term: 'wattsPerKg',
              }}
              rightStat={{label: 'Max HR', value: formatNumber(user.maxHr)}}>
              <Text color="textMuted" align="center">
                Your zones and training load follow your FTP. Retest every six
                to eight weeks.
              </Text>
              <Button
                label="Update FTP"
                onPress={() =>
                  navigation.navigate('HistoryEntry', {kind: 'ftp'})
                }
              />
            </RingHero>
            {user.ftpW !== null && (
              <Card title="Power zones">
                <ZoneList zones={getPowerZoneRanges(user.ftpW)} unit="W" />
              </Card>
            )}
            {user.maxHr !== null && (
              <Card title="Heart-rate zones">
                <ZoneList zones={getHrZoneRanges(user.maxHr)} unit="bpm" />
                <Button
                  label="Change max heart rate"
                  variant="secondary"
                  size="small"
                  onPress={() => navigation.navigate('ProfileSettings')}
                />
              </Card>
            )}
            <HistoryCard
              kind="ftp"
              onEdit={params => navigation.navigate('HistoryEntry', params)}
            />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
