import type {
  AltitudeSource,
  PowerSource,
  RideEvent,
  RideMetrics,
  RiderProfile,
} from './metrics/types';

/** A stopped ride without its points, which `readFinalPoints` returns. Serializable as JSON. */
export interface FinishedRide {
  id: string;
  userId: string;
  title: string;
  startMs: number;
  workoutId: string | null;
  /** Includes the rider's FTP and weight on the day of the ride. */
  profile: RiderProfile;
  events: RideEvent[];
  pointCount: number;
  powerSource: PowerSource;
  altitudeSource: AltitudeSource;
  metrics: RideMetrics;
  /** One encoded polyline for each part of the ride between pauses. */
  polylines: string[];
}
