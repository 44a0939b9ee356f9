import {isToday} from 'date-fns';
import type {Tone} from '../../components';
import type {Readiness} from '../../services/recovery.api';
import {dataColors} from '../../theme';
import {formatCount, formatDuration} from '../../utils/format';
import type {RingStatus} from '../Devices/useDevices';

type Band = NonNullable<Readiness['band']>;
export type ContributorKind = Readiness['contributors'][number]['kind'];

/** A contributor scores 70 at the rider's mean and 45 at the edge of their normal range. */
const MIN_NORMAL_CONTRIBUTOR_SCORE = 45;
const MIN_GOOD_SLEEP_SCORE = 70;

export const BANDS: Record<
  Band,
  {label: string; tone: Tone; color: string; title: string; advice: string}
> = {
  high: {
    label: 'High',
    tone: 'success',
    color: dataColors.green,
    title: 'Ready for a hard day',
    advice: 'A good day for intervals or a long ride.',
  },
  moderate: {
    label: 'Moderate',
    tone: 'warning',
    color: dataColors.yellow,
    title: 'Keep it steady',
    advice: 'Ride as planned, and ease off if the first effort feels heavy.',
  },
  low: {
    label: 'Low',
    tone: 'error',
    color: dataColors.red,
    title: 'Take it easy today',
    advice: 'Rest, or keep it to an easy spin.',
  },
};

export interface Summary {
  title: string;
  message: string;
}

export function isContributorWeak({
  kind,
  score,
}: Readiness['contributors'][number]): boolean {
  return (
    score <
    (kind === 'sleep' ? MIN_GOOD_SLEEP_SCORE : MIN_NORMAL_CONTRIBUTOR_SCORE)
  );
}

function describeWeakness(kind: ContributorKind, readiness: Readiness): string {
  const {hrvMs, rhr, asleepMinutes, normalRanges} = readiness;
  if (kind === 'hrv' && hrvMs && normalRanges.hrvMs) {
    const percent = Math.round(100 * (1 - hrvMs / normalRanges.hrvMs.mean));
    return `your HRV is ${percent}% under your normal`;
  }
  if (kind === 'rhr' && rhr && normalRanges.rhr) {
    return `your resting heart rate is up ${Math.round(rhr - normalRanges.rhr.mean)} bpm`;
  }
  return `you slept ${formatDuration((asleepMinutes ?? 0) * 60)}`;
}

/** Names the two contributors that cost the most points. */
function explainScore(readiness: Readiness): string {
  const reasons = readiness.contributors
    .filter(isContributorWeak)
    .sort((a, b) => (100 - b.score) * b.weight - (100 - a.score) * a.weight)
    .slice(0, 2)
    .map(({kind}) => describeWeakness(kind, readiness))
    .join(' and ');
  if (reasons !== '') {
    return `${reasons.charAt(0).toUpperCase()}${reasons.slice(1)}.`;
  }
  return readiness.band === 'high'
    ? 'You’ve recovered well overnight.'
    : 'You’re a little less rested than usual.';
}

/** Says what a partial score rests on. Null for a complete score, or without one. */
export function describePartialInputs(readiness: Readiness): string | null {
  if (readiness.score === null || readiness.inputsComplete) {
    return null;
  }
  return readiness.contributors.some(({kind}) => kind === 'hrv')
    ? 'Scored from HRV and sleep, without resting heart rate.'
    : 'Scored from resting heart rate and sleep, without HRV.';
}

export function formatCalibration(readiness: Readiness): string {
  return `${readiness.baselineNightCount}/${readiness.requiredNightCount}`;
}

/** Why today has no night yet, for a rider with a ring. */
export function describeMissingNight({
  ring,
  syncProgress,
  queuedUpload,
}: RingStatus): Summary {
  if (syncProgress) {
    return {title: 'Syncing your ring', message: 'Keep it close for a moment.'};
  }
  if (queuedUpload) {
    return {
      title: 'Waiting to upload',
      message: 'Your night is scored once the ring’s data has uploaded.',
    };
  }
  if (!ring?.lastSyncMs || !isToday(ring.lastSyncMs)) {
    return {
      title: 'No data from last night yet',
      message: 'Bring your ring close to your phone to sync it.',
    };
  }
  return {
    title: 'No data from last night',
    message: 'Your ring recorded no sleep. Wear it tonight, snug and charged.',
  };
}

/** Summarises a date that has a night. Only today's summary gives advice. */
export function summarizeNight(
  readiness: Readiness,
  isCurrent: boolean,
): Summary {
  if (readiness.band) {
    const {title, advice} = BANDS[readiness.band];
    return {
      title,
      message: explainScore(readiness) + (isCurrent ? ` ${advice}` : ''),
    };
  }
  if (readiness.state === 'vitals_missing') {
    return {
      title: 'No readiness score',
      message:
        'Your ring recorded sleep, but too little heart rate and HRV. Wear it snug, with the sensor on your palm side.',
    };
  }
  const remainingCount =
    readiness.requiredNightCount - readiness.baselineNightCount;
  return {
    title: `Calibrating ${formatCalibration(readiness)}`,
    message: `Learning what’s normal for you. Readiness starts after ${formatCount(remainingCount, 'more night')}.`,
  };
}
