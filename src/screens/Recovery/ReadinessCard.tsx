import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Card,
  Column,
  Divider,
  Explainable,
  type GlossaryTerm,
  Pill,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import type {Readiness} from '../../services/recovery.api';
import {dataColors, sizes, spacing} from '../../theme';
import {formatNumber} from '../../utils/format';
import {
  BANDS,
  type ContributorKind,
  describePartialInputs,
  isContributorWeak,
  summarizeNight,
} from './readinessText';
import {formatMinutes} from './sleepTime';

const CONTRIBUTORS: Record<
  ContributorKind,
  {label: string; term: GlossaryTerm; formatValue(readiness: Readiness): string}
> = {
  hrv: {
    label: 'HRV',
    term: 'hrv',
    formatValue: ({hrvMs}) => `${formatNumber(hrvMs)} ms`,
  },
  rhr: {
    label: 'Resting heart rate',
    term: 'restingHr',
    formatValue: ({rhr}) => `${formatNumber(rhr)} bpm`,
  },
  sleep: {
    label: 'Sleep',
    term: 'sleepScore',
    formatValue: ({asleepMinutes}) => formatMinutes(asleepMinutes ?? 0),
  },
};

function Contributors({readiness}: {readiness: Readiness}): ReactElement[] {
  return readiness.contributors.map(contributor => {
    const {label, term, formatValue} = CONTRIBUTORS[contributor.kind];
    const score = Math.round(contributor.score);
    const detail = `${formatValue(readiness)} · ${Math.round(contributor.weight * 100)}% of your score`;
    return (
      <Explainable
        key={label}
        term={term}
        label={`${label}: ${score} of 100, ${detail}`}
        style={styles.contributor}>
        <Row gap="sm">
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          </Column>
          <Text variant="heading">{score}</Text>
        </Row>
        <ProgressBar
          label={label}
          fraction={score / 100}
          color={
            isContributorWeak(contributor) ? dataColors.orange : dataColors.blue
          }
        />
      </Explainable>
    );
  });
}

interface ReadinessCardProps {
  /** Of a date that has a night. */
  readiness: Readiness;
  isCurrent: boolean;
}

export function ReadinessCard({
  readiness,
  isCurrent,
}: ReadinessCardProps): ReactElement {
  const {title, message} = summarizeNight(readiness, isCurrent);
  const {score, band, state, baselineNightCount, requiredNightCount} =
    readiness;
  const partialInputsText = describePartialInputs(readiness);

  if (!band) {
    return (
      <Card title={title}>
        {state === 'calibrating' && (
          <ProgressBar
            label="Nights recorded"
            fraction={baselineNightCount / requiredNightCount}
          />
        )}
        <Text color="textMuted">{message}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Explainable
        term="readiness"
        label={`Readiness: ${score}, ${BANDS[band].label}`}>
        <Row gap="none" style={styles.wrapping}>
          <Text variant="display">{score}</Text>
          <Column gap="none" style={styles.scoreText}>
            <Text variant="heading">Readiness</Text>
            {isCurrent && (
              <Text variant="caption" color="textMuted">
                {title}
              </Text>
            )}
          </Column>
          <Pill label={BANDS[band].label} tone={BANDS[band].tone} />
        </Row>
      </Explainable>
      <Text>{message}</Text>
      <Divider />
      <Contributors readiness={readiness} />
      {partialInputsText ? <Banner message={partialInputsText} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  contributor: {gap: spacing.xs, minHeight: sizes.touchTarget},
  scoreText: {flexGrow: 1},
  wrapping: {flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs},
});
