import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {Banner, Button, FormTextField} from '../../components';
import {useUpdateRide} from '../../services/rideActions.api';
import {MAX_TITLE_LENGTH, type Ride} from '../../services/rides.api';

const renameSchema = object({
  title: string()
    .trim()
    .required('Give your ride a name.')
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`),
});

export function RenameForm({
  ride,
  onDone,
}: {
  ride: Ride;
  onDone: () => void;
}): ReactElement {
  const updateRide = useUpdateRide(ride);
  return (
    <Formik
      initialValues={{title: ride.title}}
      validationSchema={renameSchema}
      onSubmit={({title}) =>
        updateRide.mutate({title: title.trim()}, {onSuccess: onDone})
      }>
      {({submitForm}) => (
        <>
          <FormTextField
            name="title"
            label="Ride name"
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          {updateRide.isError && (
            <Banner
              tone="error"
              message="The name couldn’t be saved. Free up some space on your phone and try again."
            />
          )}
          <Button
            label="Save"
            isLoading={updateRide.isPending}
            onPress={submitForm}
          />
        </>
      )}
    </Formik>
  );
}
