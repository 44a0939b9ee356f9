import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components';

export function RideActions(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon="play"
      label="Start ride"
      onPress={() => navigation.navigate('Recorder')}
    />
  );
}
