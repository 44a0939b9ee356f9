import {parseISO} from 'date-fns';
import type {PlanChange} from '../../../services/proposals.api';
import {formatDay} from '../../../utils/format';
import {describeWorkout} from '../sessions';

export interface ChangeText {
  day: string;
  /** Shown struck through. */
  before: string | null;
  after: string;
  /** The duration and load of the resulting session. */
  afterDetail?: string;
}

export function describeChange({before, after}: PlanChange): ChangeText {
  const [beforeDay, afterDay] = [before, after].map(
    side => side && formatDay(parseISO(side.date)),
  );
  const [beforeText = null, afterText] = [before, after].map(
    side => side && `${side.workout.title} · ${describeWorkout(side.workout)}`,
  );
  const day = [...new Set([beforeDay, afterDay])].filter(Boolean).join(' → ');
  if (after === null || after.state === 'skipped') {
    return {day, before: beforeText, after: after ? 'Skipped' : 'Removed'};
  }
  return {
    day,
    before: beforeText === afterText ? null : beforeText,
    after: after.workout.title,
    afterDetail: describeWorkout(after.workout),
  };
}
