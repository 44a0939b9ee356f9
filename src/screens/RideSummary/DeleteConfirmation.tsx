import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, showToast, Text} from '../../components';
import {useDeleteRide} from '../../services/rideActions.api';
import type {Ride} from '../../services/rides.api';

export function DeleteConfirmation({
  ride,
  onClose,
}: {
  ride: Ride;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const deleteRide = useDeleteRide(ride);

  function confirmDeletion(): void {
    onClose();
    navigation.goBack();
    deleteRide.mutateAsync().then(
      () => showToast('Ride deleted'),
      () =>
        showToast('The ride couldn’t be deleted. Please try again.', 'error'),
    );
  }

  return (
    <>
      <Text color="textMuted">
        “{ride.title}” will be gone for good. Your records, fitness and heat map
        will be worked out again without it.
      </Text>
      <Button
        label="Delete ride"
        variant="destructive"
        onPress={confirmDeletion}
      />
      <Button label="Keep ride" variant="plain" onPress={onClose} />
    </>
  );
}
