import type {ReactElement} from 'react';
import {NameForm} from '../../components';
import {useUpdateRide} from '../../services/rideActions.api';
import {MAX_TITLE_LENGTH, type Ride} from '../../services/rides.api';

const SAVE_ERROR_TEXT =
  'The name couldn’t be saved. Free up some space on your phone and try again.';

export function RenameForm({
  ride,
  onDone,
}: {
  ride: Ride;
  onDone: () => void;
}): ReactElement {
  const updateRide = useUpdateRide(ride);
  return (
    <NameForm
      subject="Ride"
      initialName={ride.title}
      maxLength={MAX_TITLE_LENGTH}
      isSaving={updateRide.isPending}
      error={updateRide.error && SAVE_ERROR_TEXT}
      onSubmit={title => updateRide.mutate({title}, {onSuccess: onDone})}
    />
  );
}
