import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {Banner, Button, FormTextField} from '../../components';
import {getErrorText} from '../../services/apiError';
import {MAX_ROUTE_NAME_LENGTH} from '../../services/routes.api';

const nameSchema = object({
  name: string()
    .trim()
    .required('Give your route a name.')
    .max(
      MAX_ROUTE_NAME_LENGTH,
      `Use ${MAX_ROUTE_NAME_LENGTH} characters or fewer.`,
    ),
});

interface RouteNameFormProps {
  initialName: string;
  mutation: {isPending: boolean; error: Error | null};
  onSubmit: (name: string) => void;
}

export function RouteNameForm({
  initialName,
  mutation,
  onSubmit,
}: RouteNameFormProps): ReactElement {
  return (
    <Formik
      initialValues={{name: initialName}}
      validationSchema={nameSchema}
      onSubmit={({name}) => onSubmit(name.trim())}>
      {({submitForm}) => (
        <>
          <FormTextField
            name="name"
            label="Route name"
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          {mutation.error && (
            <Banner tone="error" message={getErrorText(mutation.error)} />
          )}
          <Button
            label="Save"
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        </>
      )}
    </Formik>
  );
}
