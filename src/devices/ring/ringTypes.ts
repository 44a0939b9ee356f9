import type {Advertisement} from '../../platform/bluetooth';
import type {PlatformServices} from '../../platform/services';
import type {Unsubscribe} from '../../platform/types';
import type {LinkStatus} from '../link';
import type {Observable} from '../observable';
import type {Pairings} from '../pairings';
import type {HistoryKind} from './readHistory';
import type {Timezone} from './ringClock';
import type {RingData} from './ringData';

export interface RingState {
  /** Null without a ring, and in the background unless a ride needs its heart rate. */
  linkStatus: LinkStatus | null;
  /** Null unless a sync is running. */
  syncProgress: {kind: HistoryKind; fraction: number} | null;
  /** The histories that the last sync could not read in full. */
  failedKinds: HistoryKind[];
  /** True if the last sync could not be written to the phone's storage. */
  hasSaveFailed: boolean;
}

export interface RingManager extends Observable<RingState> {
  /** Rejects if the ring is unreachable, or with UnsupportedDeviceError. */
  pair(advertisement: Advertisement): Promise<void>;
  unpair(options: {deletesData: boolean}): Promise<void>;
  /** Reads every stored day again. Without a connection, it starts connecting. Never rejects. */
  sync(): Promise<void>;
  /** Streams heart rate while there is a listener, and calls it after each sample. */
  monitorHeartRate(listener: () => void): Unsubscribe;
  getHeartRate(): number | null;
  stop(): void;
}

/** Each call resolves once its item is in the upload queue on disk. */
export interface RingUploads {
  enqueueData(userId: string, data: RingData): Promise<void>;
  enqueuePairing(
    userId: string,
    pairing: {ringId: string | null; deletesData: boolean},
  ): Promise<void>;
}

export interface RingManagerDependencies {
  platform: Pick<PlatformServices, 'bluetooth' | 'clock' | 'permissions'>;
  pairings: Pairings;
  uploads: RingUploads;
  appFocus: {
    isFocused(): boolean;
    subscribe(listener: () => void): Unsubscribe;
  };
  getTimezone(): Timezone;
}
