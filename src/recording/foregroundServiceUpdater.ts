import type {ForegroundService} from '../platform/background';
import type {RideStatus} from './activeRide';

const NOTIFICATIONS: Partial<
  Record<RideStatus, {title: string; body: string}>
> = {
  recording: {title: 'Recording your ride', body: 'Tap to see your figures.'},
  paused: {title: 'Ride paused', body: 'Tap to resume or finish.'},
  autoPaused: {
    title: 'Ride auto-paused',
    body: 'Recording resumes when you move.',
  },
};

/**
 * Returns a function that starts, updates or stops the foreground service to match a status.
 * `onResult` reports whether the system refused; the next status change tries again.
 */
export function createForegroundServiceUpdater(
  service: ForegroundService,
  onResult: (hasFailed: boolean) => void,
): (status: RideStatus | undefined) => void {
  let current: (typeof NOTIFICATIONS)[RideStatus];

  return status => {
    const notification = status && NOTIFICATIONS[status];
    if (notification === current) {
      return;
    }
    current = notification;
    const call = notification ? service.start(notification) : service.stop();
    call.then(
      () => onResult(false),
      () => onResult(true),
    );
  };
}
