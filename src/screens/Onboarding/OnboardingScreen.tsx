import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Formik, useFormikContext} from 'formik';
import {type ReactElement, useEffect, useState} from 'react';
import {QueryView} from '../../components';
import {type DraftStorage, useDraftStorage} from '../../hooks/useDraftStorage';
import {
  getPhoneTimezone,
  type User,
  useUpdateUser,
  useUser,
} from '../../services/users.api';
import {createUserFormSchema} from '../Settings/userForm/schema';
import {
  createFormValues,
  getUserChanges,
  type UserFormValues,
} from '../Settings/userForm/values';
import {OnboardingStep} from './OnboardingStep';
import {ONBOARDING_STEPS} from './steps';

const Stack = createNativeStackNavigator();
const schema = createUserFormSchema(
  ONBOARDING_STEPS.flatMap(step => step.fieldNames),
);

function SaveDraft({storage}: {storage: DraftStorage<UserFormValues>}): null {
  const {values} = useFormikContext<UserFormValues>();
  useEffect(() => storage.save(values), [storage, values]);
  return null;
}

/** One form across a stack of steps, so that going back keeps what was typed. */
function OnboardingForm({user}: {user: User}): ReactElement {
  const updateUser = useUpdateUser();
  const [initialValues] = useState(() => createFormValues(user, user.units));
  const draftStorage = useDraftStorage<UserFormValues>('onboarding');
  const [restoredValues] = useState(draftStorage.load);
  return (
    <Formik
      initialValues={restoredValues ?? initialValues}
      validationSchema={schema}
      onSubmit={values =>
        updateUser.mutate(
          {
            ...getUserChanges(initialValues, values),
            timezone: getPhoneTimezone(),
          },
          {onSuccess: draftStorage.remove},
        )
      }>
      <>
        <SaveDraft storage={draftStorage} />
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {ONBOARDING_STEPS.map((step, stepIndex) => (
            <Stack.Screen key={step.routeName} name={step.routeName}>
              {({navigation}) => (
                <OnboardingStep
                  step={step}
                  stepIndex={stepIndex}
                  email={user.email}
                  isSaving={updateUser.isPending}
                  saveError={updateUser.error}
                  onNavigate={navigation.navigate}
                />
              )}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </>
    </Formik>
  );
}

/** The root navigator replaces this screen once the saved user `isOnboarded`. */
export function OnboardingScreen(): ReactElement {
  return (
    <QueryView query={useUser()}>
      {user => <OnboardingForm user={user} />}
    </QueryView>
  );
}
