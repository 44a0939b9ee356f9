import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  ScreenLayout,
  showToast,
} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {deleteAccount} from '../../../core/deleteAccount';
import {getErrorText} from '../../../services/apiError';
import {useUser} from '../../../services/users.api';
import {useIsRideActive} from '../../Recorder/useRecorder';
import type {SettingsScreenProps} from '../types';

export function DeleteAccountScreen({
  navigation,
}: SettingsScreenProps<'DeleteAccount'>): ReactElement {
  const services = useAppServices();
  const email = useUser().data?.email;
  const isRideActive = useIsRideActive();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () => showToast('Your account has been deleted'),
  });
  return (
    <ScreenLayout
      title="Delete account"
      footer={
        <>
          {isRideActive && (
            <Banner
              tone="warning"
              message="Finish your ride before you delete your account."
            />
          )}
          <Button
            label="Delete my account"
            variant="destructive"
            isDisabled={isRideActive}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      <Card title="This can’t be undone">
        <ListRow
          icon="cloud-remove-outline"
          tone="neutral"
          title="Your account is erased"
          subtitle="Every ride, night, meal, photo, route, plan, chat and light preset."
        />
        <ListRow
          icon="cellphone-remove"
          tone="neutral"
          title="This phone is cleared"
          subtitle="Including unsynced rides, pairings and downloaded maps."
        />
        <ListRow
          icon="logout"
          tone="neutral"
          title="You’re signed out everywhere"
          subtitle="Signing in again starts an empty account."
        />
      </Card>
      <Card>
        <ListRow
          icon="folder-zip-outline"
          title="Export your data first"
          subtitle="Keep a copy of your rides."
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete everything?"
        message={`The account ${email} and all its data will be gone for good.`}
        confirmLabel="Yes, delete everything"
        cancelLabel="Keep my account"
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorText(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}
