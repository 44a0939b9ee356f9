import type {IconName, Tone} from '../../components';
import type {RideStatus} from '../../recording/activeRide';
import type {GpsSignal} from '../../recording/gpsMonitor';

export const POWER_SOURCE_LABELS = {
  measured: 'Measured power',
  estimated: 'Estimated power',
};

export const RIDE_STATUS_LABELS: Record<RideStatus, string> = {
  recording: 'Recording',
  paused: 'Paused',
  autoPaused: 'Auto-paused',
  interrupted: 'Paused',
  stopped: 'Not saved yet',
};

interface GpsDescription {
  icon: IconName;
  tone: Tone;
  shortLabel: string;
  title: string;
  /** Shown before Start. */
  advice: string;
  /** Shown during a ride. */
  rideNotice: string | null;
  needsSettings?: boolean;
}

export const GPS_DESCRIPTIONS: Record<GpsSignal, GpsDescription> = {
  good: {
    icon: 'signal-cellular-3',
    tone: 'success',
    shortLabel: 'GPS',
    title: 'GPS is ready',
    advice: 'You have a strong signal.',
    rideNotice: null,
  },
  weak: {
    icon: 'signal-cellular-1',
    tone: 'warning',
    shortLabel: 'Weak GPS',
    title: 'GPS is weak',
    advice: 'Move away from buildings and trees for a cleaner track.',
    rideNotice: 'GPS is weak. Speed and power may drop out.',
  },
  searching: {
    icon: 'crosshairs-question',
    tone: 'neutral',
    shortLabel: 'No GPS yet',
    title: 'Finding your position',
    advice: 'This is quickest outdoors.',
    rideNotice: 'Finding your position. Your track starts once GPS is ready.',
  },
  lost: {
    icon: 'signal-cellular-outline',
    tone: 'warning',
    shortLabel: 'No GPS',
    title: 'No GPS signal',
    advice: 'Head outdoors, under open sky.',
    rideNotice: 'No GPS signal. Your ride carries on and the gap is filled in.',
  },
  servicesDisabled: {
    icon: 'map-marker-off-outline',
    tone: 'error',
    shortLabel: 'GPS off',
    title: 'Location is switched off',
    advice: 'Switch on Location in your phone’s settings to record a track.',
    rideNotice: 'Location is switched off, so your track isn’t being recorded.',
    needsSettings: true,
  },
  permissionDenied: {
    icon: 'map-marker-off-outline',
    tone: 'error',
    shortLabel: 'GPS off',
    title: 'Location is blocked',
    advice: 'Allow location for Chainring in Settings to record a track.',
    rideNotice: 'Location is blocked, so your track isn’t being recorded.',
    needsSettings: true,
  },
};
