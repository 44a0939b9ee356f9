import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Column,
  RingHero,
  SkeletonLines,
  Text,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useToday} from '../../hooks/useToday';
import {getErrorText} from '../../services/apiError';
import {type Readiness, useReadiness} from '../../services/recovery.api';
import {spacing} from '../../theme';
import {formatIsoDate, formatNumber, MISSING_VALUE} from '../../utils/format';
import {RingNotice} from '../Devices/RingNotice';
import {type RingStatus, useRingStatus} from '../Devices/useDevices';
import {
  BANDS,
  describeMissingNight,
  describePartialInputs,
  formatCalibration,
  summarizeNight,
  type Summary,
} from '../Recovery/readinessText';

interface HeroContent {
  ring: ComponentProps<typeof RingHero>['ring'];
  /** Null while loading. */
  summary: Summary | null;
}

const EMPTY_RING = {value: MISSING_VALUE, label: 'Readiness', fraction: 0};

const PAIRING_CONTENT: HeroContent = {
  ring: {
    value: 'Pair',
    label: 'ring',
    fraction: 0,
    accessibilityLabel: 'Readiness: Pair ring',
  },
  summary: {
    title: 'See how recovered you are',
    message:
      'Wear a ring overnight for readiness, sleep and HRV. Everything else works without one.',
  },
};

function describeRing(readiness: Readiness): HeroContent['ring'] {
  const {score, band, state} = readiness;
  if (score !== null && band) {
    return {
      ...EMPTY_RING,
      value: String(score),
      fraction: score / 100,
      color: BANDS[band].color,
    };
  }
  if (state !== 'calibrating' && state !== 'no_nights') {
    return EMPTY_RING;
  }
  return {
    value: formatCalibration(readiness),
    label: 'Calibrating',
    fraction: readiness.baselineNightCount / readiness.requiredNightCount,
    accessibilityLabel: `Readiness: Calibrating ${formatCalibration(readiness)}`,
  };
}

function getContent(
  {data, error}: UseQueryResult<Readiness>,
  status: RingStatus,
  isOnline: boolean,
): HeroContent {
  if (data && data.sleepScore !== null) {
    return {ring: describeRing(data), summary: summarizeNight(data, true)};
  }
  if (!data && !error && isOnline) {
    return {ring: EMPTY_RING, summary: null};
  }
  if (status.ring === null) {
    return PAIRING_CONTENT;
  }
  if (!data) {
    const summary = isOnline
      ? {title: 'Readiness didn’t load', message: getErrorText(error)}
      : {
          title: 'No readiness yet',
          message: 'It appears as soon as you’re back online.',
        };
    return {ring: EMPTY_RING, summary};
  }
  return {ring: describeRing(data), summary: describeMissingNight(status)};
}

/** Today's readiness, or the honest reason for its absence. `children` are the ride actions. */
export function ReadinessHero({children}: {children: ReactNode}): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useReadiness(formatIsoDate(useToday()));
  const status = useRingStatus();
  const content = getContent(query, status, isOnline);
  const partialInputsText = query.data && describePartialInputs(query.data);
  const hrvMs = query.data?.hrvMs;

  const openRecovery = () =>
    navigation.navigate('Tabs', {
      screen: 'TodayTab',
      params: {screen: 'Recovery'},
    });
  const openPairing = () =>
    navigation.navigate('Devices', {screen: 'PairRing'});
  const hasNights =
    query.data !== undefined && query.data.state !== 'no_nights';

  let action: ComponentProps<typeof Button> = {
    label: 'Recovery & sleep',
    icon: 'weather-night',
    onPress: openRecovery,
  };
  if (content === PAIRING_CONTENT) {
    action = {label: 'Pair ring', icon: 'bluetooth', onPress: openPairing};
  } else if (!query.data && query.error && isOnline) {
    action = {label: 'Retry', icon: 'refresh', onPress: query.refetch};
  }

  return (
    <RingHero
      ring={{
        ...content.ring,
        term: 'readiness',
        onPress: hasNights ? openRecovery : undefined,
      }}
      leftStat={{
        label: 'Sleep score',
        value: formatNumber(query.data?.sleepScore),
        term: 'sleepScore',
      }}
      rightStat={{
        label: 'HRV',
        value: formatNumber(hrvMs),
        unit: hrvMs ? 'ms' : undefined,
        term: 'hrv',
      }}>
      {content.summary ? (
        <Column gap="none">
          <Text variant="heading" align="center">
            {content.summary.title}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {content.summary.message}
          </Text>
        </Column>
      ) : (
        <SkeletonLines />
      )}
      <Button {...action} variant="plain" size="small" style={styles.action} />
      {children}
      {partialInputsText ? <Banner message={partialInputsText} /> : null}
      <RingNotice />
    </RingHero>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
