export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** Keeps JavaScript running while the screen is locked. Has no effect on iOS. */
export interface ForegroundService {
  /** Calling it again while the service runs updates the notification. */
  start(notification: {title: string; body: string}): Promise<void>;
  stop(): Promise<void>;
  /** True when Android's battery optimisation may stop the service. */
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
