import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {Banner} from './Banner';
import {Button} from './Button';
import {FormTextField} from './TextField';

interface NameFormProps {
  /** What is being named, as in "Ride name" and "Give your ride a name." */
  subject: 'Ride' | 'Route' | 'Meal';
  initialName: string;
  maxLength: number;
  placeholder?: string;
  isSaving: boolean;
  error?: string | null;
  onSubmit: (name: string) => void;
}

/** The content of a sheet that names or renames something. */
export function NameForm({
  subject,
  initialName,
  maxLength,
  placeholder,
  isSaving,
  error,
  onSubmit,
}: NameFormProps): ReactElement {
  const schema = object({
    name: string()
      .trim()
      .required(`Give your ${subject.toLowerCase()} a name.`)
      .max(maxLength, `Use ${maxLength} characters or fewer.`),
  });
  return (
    <Formik
      initialValues={{name: initialName}}
      validateOnBlur={false}
      validationSchema={schema}
      onSubmit={({name}) => onSubmit(name.trim())}>
      {({submitForm}) => (
        <>
          <FormTextField
            name="name"
            label={`${subject} name`}
            placeholder={placeholder}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          {error ? <Banner tone="error" message={error} /> : null}
          <Button label="Save" isLoading={isSaving} onPress={submitForm} />
        </>
      )}
    </Formik>
  );
}
