export type PowerSource = 'measured' | 'estimated';
export type AltitudeSource = 'gps' | 'barometric';

/** One sample of a ride. A null field was not measured at that time. */
export interface TrackPoint {
  /** Unix time. */
  timestampMs: number;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  speedMs: number | null;
  hr: number | null;
  cadence: number | null;
  /** The power meter's reading; calculateRide estimates the missing values. */
  powerW: number | null;
}

/**
 * A recording opens with `resume` at Start and closes with `pause` at Stop,
 * so that the timer also covers the time without a GPS fix.
 */
export type RideEvent =
  | {type: 'pause' | 'resume' | 'lap'; timestampMs: number}
  | {type: 'step'; timestampMs: number; stepIndex: number};

/** The field names match the API's User. */
export interface RiderProfile {
  weightKg: number;
  bikeKg: number;
  cda: number;
  crr: number;
  ftpW: number;
  maxHr: number;
}

export interface LapMetrics {
  /** Timer time at the start of the lap. */
  startS: number;
  durationS: number;
  distanceM: number;
  elevGainM: number;
  avgSpeedMs: number;
  avgPowerW: number;
  avgHr: number | null;
}

/** Values are unrounded, except for the integer durations and z2Min. */
export interface RideMetrics {
  /** Timer time, which excludes pauses. */
  durationS: number;
  distanceM: number;
  elevGainM: number;
  avgSpeedMs: number;
  maxSpeedMs: number;
  avgPowerW: number;
  maxPowerW: number;
  npW: number;
  if: number;
  tss: number;
  workKj: number;
  /** Average power over the rider's weight. */
  wattsPerKg: number;
  avgHr: number | null;
  maxHr: number | null;
  /** Mean over the seconds spent pedalling. */
  avgCadence: number | null;
  /** 7 values. */
  zoneSecondsPower: number[];
  /** 5 values. */
  zoneSecondsHr: number[];
  z2Min: number;
  /** Empty for a ride without a lap event. */
  laps: LapMetrics[];
}
