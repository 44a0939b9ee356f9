import {Formik} from 'formik';
import {type ReactElement, type ReactNode, useState} from 'react';
import {QueryView, ScreenLayout, showToast} from '../../../components';
import {FormLayout} from '../../../components/FormLayout';
import {useUnits} from '../../../hooks/useUnits';
import {type User, useUpdateUser, useUser} from '../../../services/users.api';
import {createUserFormSchema} from './schema';
import {createFormValues, getUserChanges, type UserFieldName} from './values';

interface UserFormScreenProps {
  title: string;
  /** The fields among `children`. */
  fieldNames: UserFieldName[];
  children: ReactNode;
}

function UserForm({
  user,
  title,
  fieldNames,
  children,
}: UserFormScreenProps & {user: User}): ReactElement {
  const units = useUnits();
  const updateUser = useUpdateUser();
  // A refetch of `user` must not count as an edit.
  const [initialValues] = useState(() => createFormValues(user, units));
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createUserFormSchema(fieldNames)}
      onSubmit={values =>
        updateUser.mutate(getUserChanges(initialValues, values), {
          onSuccess: () => showToast(`${title} saved`),
        })
      }>
      <FormLayout title={title} mutation={updateUser}>
        {children}
      </FormLayout>
    </Formik>
  );
}

/** A screen that edits some of the user's fields. */
export function UserFormScreen(props: UserFormScreenProps): ReactElement {
  const userQuery = useUser();
  return userQuery.data ? (
    <UserForm user={userQuery.data} {...props} />
  ) : (
    <ScreenLayout title={props.title}>
      <QueryView query={userQuery}>{() => null}</QueryView>
    </ScreenLayout>
  );
}
