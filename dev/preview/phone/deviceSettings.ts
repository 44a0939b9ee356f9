import type {NightOptions} from '../../simulators/nights';
import type {RingFault} from '../../simulators/ring/ringSimulator';
import type {RING_VARIANTS} from '../../simulators/ring/variants';

export const RING_SCENARIOS = {
  noData: {nightCount: 0},
  threeNights: {nightCount: 3},
  sevenNights: {nightCount: 7},
  thirtyNights: {nightCount: 30},
  badNight: {nightCount: 30, isLastNightBad: true},
  notWornLastNight: {nightCount: 30, daysAgo: 1},
} satisfies Record<string, NightOptions>;

export const RING_FAULTS = {
  none: null,
  lostFrame: {kind: 'missingFrame', target: 0x15, count: 1},
  silentHrv: {kind: 'noResponse', target: 0x39, count: Infinity},
  droppedLink: {kind: 'disconnection', target: 0x39, count: 1},
} satisfies Record<string, RingFault | null>;

export interface DeviceSettings {
  areSensorsInRange: boolean;
  isRingInRange: boolean;
  ringFault: keyof typeof RING_FAULTS;
  ringScenario: keyof typeof RING_SCENARIOS;
  ringVariant: keyof typeof RING_VARIANTS;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  areSensorsInRange: true,
  isRingInRange: true,
  ringFault: 'none',
  ringScenario: 'sevenNights',
  ringVariant: 'R09',
};
