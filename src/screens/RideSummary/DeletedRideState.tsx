import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components';

export function DeletedRideState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="delete-outline"
      tone="neutral"
      title="This ride was deleted"
      message="It no longer counts towards your records or fitness."
      action={{label: 'Go back', onPress: navigation.goBack}}
    />
  );
}
