import type {GlossaryTerm} from '../../components';
import type {RingCapabilities} from '../../devices/ring/commands';
import type {Recovery} from '../../services/recovery.api';
import {dataColors} from '../../theme';
import {formatNumber, formatSigned, MISSING_VALUE} from '../../utils/format';
import type {UnitSystem} from '../../utils/units';
import {BANDS} from './readinessText';

const FAHRENHEIT_PER_CELSIUS = 1.8;

interface Metric {
  key: Exclude<keyof Recovery['trend'][number], 'date' | 'asleepMinutes'>;
  label: string;
  unit: string;
  term: GlossaryTerm;
  color: string;
  /** The side of the normal range that deserves attention. */
  concern: 'above' | 'below';
  capability?: keyof RingCapabilities;
}

const METRICS: Metric[] = [
  {
    key: 'hrvMs',
    label: 'HRV',
    unit: 'ms',
    term: 'hrv',
    color: dataColors.blue,
    concern: 'below',
    capability: 'hasHrv',
  },
  {
    key: 'rhr',
    label: 'Resting heart rate',
    unit: 'bpm',
    term: 'restingHr',
    color: dataColors.red,
    concern: 'above',
  },
  {
    key: 'tempDeviationC',
    label: 'Skin temperature',
    unit: '°C',
    term: 'temperature',
    color: dataColors.orange,
    concern: 'above',
    capability: 'hasTemperature',
  },
  {
    key: 'spo2Pct',
    label: 'Blood oxygen',
    unit: '%',
    term: 'spo2',
    color: dataColors.cyan,
    concern: 'below',
    capability: 'hasSpo2',
  },
  {
    key: 'readinessScore',
    label: 'Readiness',
    unit: '',
    term: 'readiness',
    color: dataColors.green,
    concern: 'below',
  },
  {
    key: 'sleepScore',
    label: 'Sleep score',
    unit: '',
    term: 'sleepScore',
    color: dataColors.indigo,
    concern: 'below',
  },
];

/** One metric over the shown days, in the rider's units. The last day is the selected one. */
export interface Trend extends Pick<
  Metric,
  'label' | 'unit' | 'term' | 'color'
> {
  dates: string[];
  values: (number | null)[];
  normalRange: [low: number, high: number] | null;
  status: {text: string; isConcern: boolean};
  formatValue(value: number | null | undefined): string;
}

interface TrendOptions {
  dayCount: number;
  units: UnitSystem;
  capabilities: RingCapabilities | null | undefined;
}

function describeAbsence(
  metric: Metric,
  {readiness}: Recovery,
  {capabilities}: TrendOptions,
): string {
  if (metric.capability && capabilities?.[metric.capability] === false) {
    return 'Not on this ring';
  }
  const needsBaseline =
    metric.key === 'tempDeviationC' || metric.key === 'readinessScore';
  return needsBaseline && readiness.state === 'calibrating'
    ? 'Calibrating'
    : 'No reading';
}

function createTrend(
  metric: Metric,
  recovery: Recovery,
  options: TrendOptions,
): Trend {
  const {key} = metric;
  const {band, normalRanges} = recovery.readiness;
  const isTemperature = key === 'tempDeviationC';
  const isFahrenheit = isTemperature && options.units === 'imperial';
  const scale = isFahrenheit ? FAHRENHEIT_PER_CELSIUS : 1;
  const days = recovery.trend.slice(-options.dayCount);
  const values = days
    .map(day => day[key])
    .map(value => (value === null ? null : value * scale));
  const range = key === 'readinessScore' ? undefined : normalRanges[key];
  const normalRange: Trend['normalRange'] = range
    ? [range.low * scale, range.high * scale]
    : null;

  function getStatus(value: number | null): Trend['status'] {
    if (value === null) {
      return {
        text: describeAbsence(metric, recovery, options),
        isConcern: false,
      };
    }
    if (key === 'readinessScore' && band) {
      return {text: BANDS[band].label, isConcern: band === 'low'};
    }
    if (normalRange === null) {
      return {text: 'Learning your normal', isConcern: false};
    }
    if (value > normalRange[1]) {
      return {text: 'Above your normal', isConcern: metric.concern === 'above'};
    }
    return value < normalRange[0]
      ? {text: 'Below your normal', isConcern: metric.concern === 'below'}
      : {text: 'Normal', isConcern: false};
  }

  return {
    ...metric,
    unit: isFahrenheit ? '°F' : metric.unit,
    dates: days.map(day => day.date),
    values,
    normalRange,
    status: getStatus(values.at(-1) ?? null),
    formatValue(value) {
      if (typeof value !== 'number') {
        return MISSING_VALUE;
      }
      return isTemperature ? formatSigned(value, 1) : formatNumber(value);
    },
  };
}

export function createTrends(
  recovery: Recovery,
  options: TrendOptions,
): Trend[] {
  return METRICS.map(metric => createTrend(metric, recovery, options));
}
