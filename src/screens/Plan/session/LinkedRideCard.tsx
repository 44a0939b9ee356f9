import {type ReactElement, useState} from 'react';
import {Button, Card, ConfirmSheet} from '../../../components';
import {getErrorText} from '../../../services/apiError';
import {type PlanCalendar, useUnlinkRide} from '../../../services/plan.api';
import {RideRow} from '../calendar/DayCard';

/** The ride that completed a session, and the way to undo a wrong match. */
export function LinkedRideCard({
  sessionId,
  ride,
}: {
  sessionId: string;
  ride: PlanCalendar['rides'][number];
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const unlinkRide = useUnlinkRide();

  function closeSheet(): void {
    setIsConfirming(false);
    unlinkRide.reset();
  }

  return (
    <Card title="Your ride">
      <RideRow ride={ride} />
      <Button
        label="Not this ride"
        icon="link-variant-off"
        variant="secondary"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Unlink this ride?"
        message={`“${ride.title}” will no longer count as this session. It stays in your history and your training load.`}
        confirmLabel="Unlink ride"
        isLoading={unlinkRide.isPending}
        error={unlinkRide.error && getErrorText(unlinkRide.error)}
        onConfirm={() =>
          unlinkRide.mutate(
            {sessionId, rideId: ride.id},
            {onSuccess: closeSheet},
          )
        }
        onCancel={closeSheet}
      />
    </Card>
  );
}
