import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Column, Explainable, Icon, Row, Text} from '../../../components';
import type {IntervalResult} from '../../../services/workouts.api';
import {createStyles, radii, sizes, spacing} from '../../../theme';
import {formatNumber} from '../../../utils/format';

/** Window widths, in points at the default text size. */
const LABEL_MIN_WIDTH = 320;
const LABEL_WITH_HR_MIN_WIDTH = 360;

const OUTCOMES = {
  hit: {label: 'Hit', icon: 'check-circle', color: 'success'},
  under: {label: 'Missed', icon: 'arrow-down-circle', color: 'error'},
  over: {label: 'Missed', icon: 'arrow-up-circle', color: 'error'},
  cut_short: {label: 'Cut short', icon: 'alert-circle', color: 'warning'},
  not_ridden: {label: 'Not ridden', icon: 'minus-circle', color: 'textMuted'},
} as const;

function describeRep(rep: IntervalResult): string {
  const parts = [
    `Rep ${rep.rep}: ${OUTCOMES[rep.outcome].label}`,
    `target ${rep.targetW} W`,
    rep.actualAvgW !== null && `actual ${rep.actualAvgW} W`,
    rep.avgHr !== null && `${rep.avgHr} bpm`,
    rep.complianceScore !== null && `compliance ${rep.complianceScore}`,
  ];
  return parts.filter(Boolean).join(', ');
}

export function RepTable({reps}: {reps: IntervalResult[]}): ReactElement {
  const styles = useStyles();
  const hasHr = reps.some(({avgHr}) => avgHr !== null);
  const {width, fontScale} = useWindowDimensions();
  // On a small phone the icon alone gives the outcome: each has its own shape.
  const hasLabels =
    width / fontScale >= (hasHr ? LABEL_WITH_HR_MIN_WIDTH : LABEL_MIN_WIDTH);
  const resultStyle = hasLabels ? styles.result : styles.figure;
  const columns = [
    {label: 'Target', name: 'targetW'},
    {label: 'Avg', name: 'actualAvgW'},
    ...(hasHr ? ([{label: 'bpm', name: 'avgHr'}] as const) : []),
    {label: 'Score', name: 'complianceScore'},
  ] as const;
  return (
    <Column gap="xs">
      <Explainable
        term="compliance"
        label="How reps are scored"
        style={styles.headerTarget}>
        <Row gap="none" align="flex-end" style={styles.header}>
          <Text variant="caption" color="textMuted" style={resultStyle}>
            Rep
          </Text>
          {columns.map(({label}) => (
            <Text
              key={label}
              variant="caption"
              color="textMuted"
              align="right"
              maxFontSizeMultiplier={1.1}
              style={styles.figure}>
              {label}
            </Text>
          ))}
        </Row>
      </Explainable>
      {reps.map(rep => {
        const {label, icon, color} = OUTCOMES[rep.outcome];
        return (
          <View
            key={rep.rep}
            accessible
            role="group"
            aria-label={describeRep(rep)}
            style={styles.row}>
            <Row gap="xs" style={resultStyle}>
              <Text variant="bodyStrong" style={styles.number}>
                {rep.rep}
              </Text>
              <Icon name={icon} size={16} color={color} />
              {hasLabels && (
                <Text
                  variant="captionStrong"
                  color={color}
                  maxFontSizeMultiplier={1.1}
                  style={styles.label}>
                  {label}
                </Text>
              )}
            </Row>
            {columns.map(({name}) => (
              <Text
                key={name}
                variant={name === 'actualAvgW' ? 'heading' : 'body'}
                color={name === 'actualAvgW' ? 'text' : 'textMuted'}
                align="right"
                maxFontSizeMultiplier={1.2}
                style={styles.figure}>
                {formatNumber(rep[name])}
              </Text>
            ))}
          </View>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  headerTarget: {marginTop: -spacing.lg},
  header: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  result: {flex: 2.3},
  number: {minWidth: 16},
  label: {flexShrink: 1},
  figure: {flex: 1},
}));
