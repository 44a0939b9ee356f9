/** The first element is the resource name of the server's `invalidate` event. */
export const recoveryKeys = {
  all: ['recovery'],
  readiness: (date: string) => ['recovery', 'readiness', date],
  night: (date: string) => ['recovery', 'night', date],
} as const;
