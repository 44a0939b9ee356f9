export type PermissionName =
  'location' | 'backgroundLocation' | 'notifications' | 'bluetooth' | 'camera';

/** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
