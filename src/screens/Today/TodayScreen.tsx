import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {IconButton, ScreenLayout} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useIsSmallPhone} from '../../hooks/useIsSmallPhone';
import {useToday} from '../../hooks/useToday';
import {LoadCard} from '../Fitness/LoadCard';
import {FuelCard} from './FuelCard';
import {ReadinessHero} from './ReadinessHero';
import {RideActions} from './RideActions';
import {SessionCard, TodaysRide} from './SessionCard';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const {devices, queryClient} = useAppServices();
  const isSmallPhone = useIsSmallPhone();
  const today = useToday();
  return (
    <ScreenLayout
      title={format(today, isSmallPhone ? 'EEEE d MMM' : 'EEEE d MMMM')}
      hasBackButton={false}
      onRefresh={() => {
        void devices.ring.sync();
        return queryClient.refetchQueries({type: 'active'});
      }}
      actions={
        <>
          <IconButton
            icon="bluetooth"
            label="Devices"
            variant="header"
            onPress={() => navigation.navigate('Devices')}
          />
          <IconButton
            icon="account-circle-outline"
            label="Settings"
            variant="header"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }>
      <ReadinessHero>
        <TodaysRide />
        <RideActions />
      </ReadinessHero>
      <SessionCard />
      <LoadCard />
      <FuelCard />
    </ScreenLayout>
  );
}
