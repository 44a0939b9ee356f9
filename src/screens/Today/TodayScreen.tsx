import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {IconButton, ScreenLayout} from '../../components';
import {useToday} from '../../hooks/useToday';
import {LoadCard} from '../Fitness/LoadCard';
import {FuelCard} from './FuelCard';
import {ReadinessHero} from './ReadinessHero';
import {RideActions} from './RideActions';
import {SessionCard} from './SessionCard';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const today = useToday();
  return (
    <ScreenLayout
      title={format(today, 'EEEE d MMMM')}
      hasBackButton={false}
      onRefresh={() => queryClient.refetchQueries({type: 'active'})}
      actions={
        <IconButton
          icon="account-circle-outline"
          label="Settings"
          variant="header"
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <ReadinessHero>
        <RideActions />
      </ReadinessHero>
      <SessionCard />
      <LoadCard />
      <FuelCard />
    </ScreenLayout>
  );
}
