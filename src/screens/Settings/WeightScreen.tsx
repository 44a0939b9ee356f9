import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  QueryView,
  ScreenLayout,
  Skeleton,
  Stat,
  StatGrid,
  Text,
} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import {userKeys, useUser} from '../../services/users.api';
import {getQuantity} from '../../utils/format';
import {HistoryCard} from './history/HistoryCard';
import {WeightChart} from './history/WeightChart';
import {formatWattsPerKg} from './RiderCard';
import type {SettingsScreenProps} from './types';

export function WeightScreen({
  navigation,
}: SettingsScreenProps<'WeightSettings'>): ReactElement {
  const queryClient = useQueryClient();
  const units = useUnits();
  return (
    <ScreenLayout
      title="Weight"
      onRefresh={() => queryClient.invalidateQueries({queryKey: userKeys.all})}>
      <QueryView query={useUser()} skeleton={<Skeleton cardCount={2} />}>
        {user => (
          <>
            <Card>
              <StatGrid columnCount={2}>
                <Stat
                  label="Current weight"
                  {...getQuantity(user.weightKg, 'weight', units)}
                />
                <Stat
                  label="W/kg at FTP"
                  value={formatWattsPerKg(user)}
                  term="wattsPerKg"
                />
              </StatGrid>
              <Text color="textMuted">
                It sets your estimated power and fuel targets.
              </Text>
              <Button
                label="Update weight"
                onPress={() =>
                  navigation.navigate('HistoryEntry', {kind: 'weight'})
                }
              />
            </Card>
            <WeightChart />
            <HistoryCard
              kind="weight"
              onEdit={params => navigation.navigate('HistoryEntry', params)}
            />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
