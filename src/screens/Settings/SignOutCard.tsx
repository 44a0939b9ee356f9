import {type ReactElement, useState} from 'react';
import {Card, ConfirmSheet, ListRow} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {formatCount} from '../../utils/format';
import {useIsRideActive} from '../Recorder/useRecorder';
import {useUnsyncedRideCount} from '../../services/rides.api';

function getSignOutMessage(unsyncedRideCount: number): string {
  if (unsyncedRideCount === 0) {
    return 'Your rides are safe in your account. Sign in again with your email to get them back.';
  }
  return `You have ${formatCount(unsyncedRideCount, 'ride')} waiting to sync. Unsynced rides stay on this phone and upload when you sign in again with the same email.`;
}

export function SignOutCard(): ReactElement {
  const {session} = useAppServices();
  const isRideActive = useIsRideActive();
  const unsyncedRideCount = useUnsyncedRideCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      {isRideActive ? (
        <ListRow
          icon="logout"
          tone="neutral"
          title="Sign out"
          subtitle="Finish your ride before you sign out."
        />
      ) : (
        <ListRow
          icon="logout"
          tone="error"
          title="Sign out"
          accessory={null}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message={getSignOutMessage(unsyncedRideCount)}
        confirmLabel="Yes, sign out"
        onConfirm={session.signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
