export const POWER_ZONE_NAMES = [
  'Recovery',
  'Endurance',
  'Tempo',
  'Threshold',
  'VO₂ max',
  'Anaerobic',
  'Sprint',
] as const;
export const HR_ZONE_NAMES = [
  'Very light',
  'Light',
  'Moderate',
  'Hard',
  'Maximum',
] as const;

const POWER_ZONE_MIN_PERCENTS = [0, 55, 76, 91, 106, 121, 151];
const HR_ZONE_MIN_PERCENTS = [50, 60, 70, 80, 90];

/** Inclusive integer bounds in watts or bpm. The top zone has no `max`. */
export interface ZoneRange {
  name: string;
  min: number;
  max: number | null;
}

/** Returns 0 to 6. The percentage of FTP is rounded before the comparison. */
export function getPowerZoneIndex(powerW: number, ftpW: number): number {
  const percent = Math.round((powerW * 100) / ftpW);
  return findZoneIndex(percent, POWER_ZONE_MIN_PERCENTS) ?? 0;
}

/** Returns 0 to 4, or null when `hr` is NaN or below 50% of `maxHr`. */
export function getHrZoneIndex(hr: number, maxHr: number): number | null {
  return findZoneIndex((hr * 100) / maxHr, HR_ZONE_MIN_PERCENTS);
}

export function getPowerZoneRanges(ftpW: number): ZoneRange[] {
  // Half a percent below a bound already rounds up to it.
  const minimumsW = POWER_ZONE_MIN_PERCENTS.map(percent =>
    Math.max(0, Math.ceil(((percent - 0.5) * ftpW) / 100)),
  );
  return buildRanges(POWER_ZONE_NAMES, minimumsW);
}

export function getHrZoneRanges(maxHr: number): ZoneRange[] {
  const minimumsBpm = HR_ZONE_MIN_PERCENTS.map(percent =>
    Math.ceil((percent * maxHr) / 100),
  );
  return buildRanges(HR_ZONE_NAMES, minimumsBpm);
}

function findZoneIndex(percent: number, minPercents: number[]): number | null {
  for (let index = minPercents.length - 1; index >= 0; index--) {
    if (percent >= minPercents[index]!) {
      return index;
    }
  }
  return null;
}

function buildRanges(
  names: readonly string[],
  minimums: number[],
): ZoneRange[] {
  return names.map((name, index) => {
    const nextMinimum = minimums[index + 1];
    return {
      name,
      min: minimums[index]!,
      max: nextMinimum === undefined ? null : nextMinimum - 1,
    };
  });
}
