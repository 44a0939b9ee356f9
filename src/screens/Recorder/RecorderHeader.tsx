import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HeaderBar, IconButton, Pill, Row, Text} from '../../components';
import {spacing} from '../../theme';
import {TurnBanner} from '../Routes/guidance/TurnBanner';
import {useGuidance} from '../Routes/guidance/useGuidance';
import {GPS_DESCRIPTIONS, RIDE_STATUS_LABELS} from './statusText';
import {useRecorder} from './useRecorder';

function StatusTitle(): ReactElement {
  const status = useRecorder(({ride}) => ride?.status);
  const signal = useRecorder(({gps}) => gps.signal);
  const {shortLabel, icon, tone} = GPS_DESCRIPTIONS[signal];
  return (
    <Row gap="sm" isFlexible>
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {status ? RIDE_STATUS_LABELS[status] : 'New ride'}
      </Text>
      <Pill label={shortLabel} icon={icon} tone={tone} />
    </Row>
  );
}

/** Going back leaves the ride recording. */
export function RecorderHeader(): ReactElement {
  const navigation = useNavigation();
  const guidance = useGuidance();
  const status = useRecorder(({ride}) => ride?.status);
  if (guidance && (status === 'recording' || status === 'autoPaused')) {
    return <TurnBanner snapshot={guidance} />;
  }
  return (
    <HeaderBar>
      <Row gap="none" style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Back"
          variant="header"
          onPress={navigation.goBack}
        />
        <StatusTitle />
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, paddingLeft: spacing.sm, paddingRight: spacing.lg},
  title: {flex: 1},
});
