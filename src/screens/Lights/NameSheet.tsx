import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {Banner, Button, FormTextField, Sheet} from '../../components';
import type {Light} from '../../devices/lights/lightTypes';
import {getErrorText} from '../../services/apiError';
import {MAX_LIGHT_NAME_LENGTH, useSaveLight} from '../../services/lights.api';

interface NameSheetProps {
  title: string;
  hint?: string;
  initialName?: string;
  takenNames?: string[];
  /** Returns the light to save. */
  applyName: (name: string) => Light;
  onClose: () => void;
}

/** Names a light or a preset. */
export function NameSheet({
  title,
  hint,
  initialName = '',
  takenNames = [],
  applyName,
  onClose,
}: NameSheetProps): ReactElement {
  const save = useSaveLight();
  const schema = object({
    name: string()
      .trim()
      .required('Enter a name.')
      .max(
        MAX_LIGHT_NAME_LENGTH,
        `Use ${MAX_LIGHT_NAME_LENGTH} characters or fewer.`,
      )
      .notOneOf(takenNames, 'You already have a preset with that name.'),
  });
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <Formik
        initialValues={{name: initialName}}
        validationSchema={schema}
        onSubmit={({name}) =>
          save.mutate(applyName(name.trim()), {onSuccess: onClose})
        }>
        {({submitForm}) => (
          <>
            <FormTextField
              name="name"
              label="Name"
              hint={hint}
              autoFocus
              selectTextOnFocus
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
            {save.error && (
              <Banner tone="error" message={getErrorText(save.error)} />
            )}
            <Button
              label="Save"
              isLoading={save.isPending}
              onPress={submitForm}
            />
          </>
        )}
      </Formik>
    </Sheet>
  );
}
