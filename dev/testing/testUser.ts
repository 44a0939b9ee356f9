import type {Schemas} from '../../src/services/apiClient';

/** An onboarded rider. */
export function createTestUser(
  overrides: Partial<Schemas['User']> = {},
): Schemas['User'] {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'rider@chainring.test',
    displayName: 'Alex Rider',
    weightKg: 75,
    heightCm: 180,
    birthYear: 1990,
    sex: 'male',
    ftpW: 250,
    maxHr: 185,
    usualWeeklyHours: null,
    bikeKg: 9,
    cda: 0.32,
    crr: 0.005,
    units: 'metric',
    foodUnit: 'g',
    theme: 'system',
    timezone: 'UTC',
    ringId: null,
    entitlements: [],
    isOnboarded: true,
    ...overrides,
  };
}
