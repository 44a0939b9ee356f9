import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/platform/permissions';
import type {EventLog} from './eventLog';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface FakePermissions extends Permissions {
  getStatuses(): PermissionStatuses;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the status that the next system prompts for `name` result in. */
  setPromptResult(name: PermissionName, status: PermissionStatus): void;
}

const ALL_GRANTED: PermissionStatuses = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  bluetooth: 'granted',
  camera: 'granted',
};

/** Every permission starts granted, and every prompt grants. */
export function createFakePermissions(eventLog: EventLog): FakePermissions {
  const statuses = {...ALL_GRANTED};
  const promptResults = {...ALL_GRANTED};

  return {
    getStatus: async name => statuses[name],
    async request(name) {
      if (statuses[name] === 'requestable') {
        statuses[name] = promptResults[name];
        eventLog.append('permissionPrompt', name);
      }
      return statuses[name];
    },
    openSettings: async () => eventLog.append('settings', 'app'),
    getStatuses: () => ({...statuses}),
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptResult(name, status) {
      promptResults[name] = status;
    },
  };
}
