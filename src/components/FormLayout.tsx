import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {getErrorText} from '../services/apiError';
import {Banner} from './Banner';
import {Button} from './Button';
import {ScreenLayout} from './ScreenLayout';
import {ConfirmSheet} from './Confirmation';

interface FormLayoutProps {
  title: string;
  /** The mutation that the form submits. The screen closes when it succeeds. */
  mutation: {isPending: boolean; isSuccess: boolean; error: Error | null};
  children: ReactNode;
}

/** The screen of a Formik form: a Save button, its error, and a confirmation before edits are lost. */
export function FormLayout({
  title,
  mutation,
  children,
}: FormLayoutProps): ReactElement {
  const navigation = useNavigation();
  const {dirty, isValid, submitCount, submitForm} = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(dirty && !mutation.isSuccess, ({data}) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.goBack();
    }
  }, [mutation.isSuccess, navigation]);

  // An invalid field can be scrolled out of view.
  const errorText =
    submitCount > 0 && !isValid
      ? 'Check the highlighted fields.'
      : mutation.error && `Not saved. ${getErrorText(mutation.error)}`;

  return (
    <ScreenLayout
      title={title}
      footer={
        <>
          {errorText ? <Banner tone="error" message={errorText} /> : null}
          <Button
            label="Save"
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }>
      {children}
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title="Discard your changes?"
        message="They haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction !== null) {
            navigation.dispatch(blockedAction);
          }
        }}
        onCancel={() => setBlockedAction(null)}
      />
    </ScreenLayout>
  );
}
