/** The services that the current test created. `setupJest.ts` stops them after the test. */
export const runningServices = new Set<{stop(): void}>();
