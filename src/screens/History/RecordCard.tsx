import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  Divider,
  Icon,
  IconDisc,
  Row,
  Text,
  Touchable,
} from '../../components';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useUnits} from '../../hooks/useUnits';
import type {PersonalRecord} from '../../services/training.api';
import {sizes, spacing} from '../../theme';
import {formatDay} from '../../utils/format';
import {
  formatRecordValue,
  getRecordQuantity,
  isPowerRecord,
  RECORD_DESCRIPTIONS,
} from './recordText';

const RUNNER_UP_RANKS = ['2nd', '3rd'];

export function RecordCard({record}: {record: PersonalRecord}): ReactElement {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const units = useUnits();
  const {kind, runnersUp} = record;
  const {title, icon} = RECORD_DESCRIPTIONS[kind];
  const {value, unit} = getRecordQuantity(kind, record.value, units);
  const source =
    isPowerRecord(kind) || record.source === 'estimated'
      ? ` · ${record.source}`
      : '';
  const day = formatDay(parseISO(record.date));
  return (
    <Card style={runnersUp.length > 0 && styles.cardWithRunnersUp}>
      <Touchable
        aria-label={`${title}: ${value} ${unit}${source}, ${day} · ${record.rideTitle}`}
        onPress={() =>
          navigation.navigate('RideSummary', {rideId: record.rideId})
        }>
        <Row>
          {!isNarrowLayout && <IconDisc name={icon} size={56} tone="warning" />}
          <Column gap="none" isFlexible>
            <Text variant="captionStrong" color="textMuted">
              {title}
              {source}
            </Text>
            <Text variant="figure">
              {value}
              <Text variant="caption" color="textMuted">{` ${unit}`}</Text>
            </Text>
            <Text variant="captionStrong" numberOfLines={2}>
              {record.rideTitle}
            </Text>
            <Text variant="caption" color="textMuted">
              {day}
            </Text>
          </Column>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      </Touchable>
      {runnersUp.length > 0 && (
        <Column gap="none">
          <Divider />
          <Row>
            {runnersUp.map((runnerUp, index) => (
              <Touchable
                key={runnerUp.rideId}
                onPress={() =>
                  navigation.navigate('RideSummary', {rideId: runnerUp.rideId})
                }
                style={styles.runnerUp}>
                <Text variant="captionStrong">
                  {RUNNER_UP_RANKS[index]} ·{' '}
                  {formatRecordValue(kind, runnerUp.value, units)}
                </Text>
                <Text variant="caption" color="textMuted">
                  {formatDay(parseISO(runnerUp.date))}
                  {runnerUp.source !== record.source && ` · ${runnerUp.source}`}
                </Text>
              </Touchable>
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithRunnersUp: {paddingBottom: spacing.md},
  runnerUp: {flex: 1, minHeight: sizes.touchTarget, paddingTop: spacing.sm},
});
