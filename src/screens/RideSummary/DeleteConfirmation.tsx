import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Confirmation, showToast} from '../../components';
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
    <Confirmation
      message={`“${ride.title}” will be gone for good. Your records, fitness and heat map will be worked out again without it.`}
      confirmLabel="Delete ride"
      cancelLabel="Keep ride"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
