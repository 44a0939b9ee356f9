import type {FakeApi} from '../../../../dev/testing';
import type {PlannedSession} from '../../../services/plan.api';
import {formatIsoDate} from '../../../utils/format';

export const TODAY = formatIsoDate(new Date());

export const TEST_RIDE = {
  id: 'ride-1',
  title: 'Commute',
  localDate: TODAY,
  durationS: 2400,
  distanceM: 16_000,
  tss: 25,
};

export function createTestSession(
  fields: Partial<PlannedSession> = {},
): PlannedSession {
  return {
    id: 'session-1',
    date: TODAY,
    state: 'planned',
    rideId: null,
    type: 'ride',
    title: 'Tempo hour',
    description: '',
    durationS: 3600,
    targetTss: 64,
    purpose: 'tempo',
    workoutKey: null,
    intervals: [{durationS: 3600, targetPctFtp: 80, kind: 'work'}],
    exercises: [],
    ...fields,
  };
}

/** Serves a calendar with one session, which a PUT replaces. */
export function serveSession(api: FakeApi, initial: PlannedSession): void {
  let session = initial;
  api.on('GET', '/plan/calendar', () => ({
    sessions: [session],
    rides: session.rideId === null ? [] : [TEST_RIDE],
    weeks: [],
  }));
  api.on('PUT', '/planned-sessions/{id}', ({body}) => {
    session = Object.assign({...session}, body);
    return session;
  });
}

export function getLastSavedSession(api: FakeApi): unknown {
  return api.getRequests('PUT', '/planned-sessions/{id}').at(-1)?.body;
}
