import type {
  BleConnection,
  BleTransport,
  BluetoothState,
} from '../platform/bluetooth';
import type {PlatformServices} from '../platform/services';

const CONNECT_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

export type LinkStatus =
  | 'connecting'
  | 'connected'
  | 'outOfRange'
  | 'bluetoothOff'
  | 'permissionDenied';

export interface Link {
  /** Skips the retry delay. Has no effect while connected or connecting. */
  reconnect(): void;
  /** Disconnects; no callback is called afterwards. */
  close(): void;
}

interface LinkOptions {
  platform: Pick<PlatformServices, 'bluetooth' | 'permissions'>;
  bleId: string;
  /** Called for each new connection. A rejection disconnects, and the link tries again. */
  onConnect(connection: BleConnection): Promise<void> | void;
  onStatusChange(status: LinkStatus): void;
}

/** Keeps one device connected until `close`, reconnecting with exponential backoff. */
export function openLink({
  platform: {bluetooth, permissions},
  bleId,
  onConnect,
  onStatusChange,
}: LinkOptions): Link {
  let bluetoothState: BluetoothState | null = null;
  let connection: BleConnection | null = null;
  let isBusy = false;
  let isClosed = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reportStatus(status: LinkStatus): void {
    if (!isClosed) {
      onStatusChange(status);
    }
  }

  /** Resolves when the connection has ended. */
  async function runConnection(): Promise<void> {
    const opened = await bluetooth.connect(bleId, {
      timeoutMs: CONNECT_TIMEOUT_MS,
    });
    connection = opened;
    const disconnection = new Promise<void>(resolve => {
      const unsubscribe = opened.onDisconnect(() => {
        unsubscribe();
        resolve();
      });
    });
    try {
      if (!isClosed) {
        await onConnect(opened);
        retryDelayMs = MIN_RETRY_DELAY_MS;
        reportStatus('connected');
        await disconnection;
      }
    } finally {
      connection = null;
      await opened.disconnect();
    }
  }

  async function findObstacle(): Promise<LinkStatus | null> {
    const permission = await permissions.getStatus('bluetooth');
    if (permission !== 'granted' || bluetoothState === 'unauthorized') {
      return 'permissionDenied';
    }
    return bluetoothState === 'on' ? null : 'bluetoothOff';
  }

  /** An automatic retry does not report `connecting`, so that the status does not flicker. */
  async function connect({isRetry}: {isRetry: boolean}): Promise<void> {
    if (isBusy || isClosed || bluetoothState === null) {
      return;
    }
    isBusy = true;
    clearTimeout(retryTimer);
    if (!isRetry) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      reportStatus('connecting');
    }
    if ((await findObstacle()) === null && !isClosed) {
      // Every failure has the same remedy, which is the retry below.
      await runConnection().catch(() => {});
    }
    const status = (await findObstacle()) ?? 'outOfRange';
    isBusy = false;
    reportStatus(status);
    if (!isClosed) {
      retryTimer = setTimeout(() => connect({isRetry: true}), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  reportStatus('connecting');
  const unsubscribeState = bluetooth.watchState(state => {
    bluetoothState = state;
    void connect({isRetry: false});
  });

  return {
    reconnect: () => void connect({isRetry: false}),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      unsubscribeState();
      void connection?.disconnect();
    },
  };
}

/** The device accepted the connection but lacks the services that its driver needs. */
export class UnsupportedDeviceError extends Error {}

/** Connects once, before pairing, and resolves with the result of `inspect`. */
export async function inspectDevice<Result>(
  bluetooth: BleTransport,
  bleId: string,
  inspect: (connection: BleConnection) => Result,
): Promise<Result> {
  const connection = await bluetooth.connect(bleId, {
    timeoutMs: CONNECT_TIMEOUT_MS,
  });
  try {
    return await inspect(connection);
  } finally {
    await connection.disconnect();
  }
}
