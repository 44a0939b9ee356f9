import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, EmptyState, type IconName} from '../../components';

interface NoRidesProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The empty state of every view that is built from the rider's rides. */
export function NoRides(props: NoRidesProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: 'Start ride',
        icon: 'play',
        onPress: () => navigation.navigate('Recorder'),
      }}>
      <Button
        label="Import past rides"
        icon="tray-arrow-down"
        variant="secondary"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
