import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Icon, Row, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import {darkColors, radii, spacing} from '../../theme';
import {useRecorder} from '../Recorder/useRecorder';
import {getBannerContent} from '../Routes/guidance/bannerContent';
import {useGuidance} from '../Routes/guidance/useGuidance';

/** The next turn, without the recorder banner's controls. */
export function TurnCue(): ReactElement | null {
  const guidance = useGuidance();
  const units = useUnits();
  const lastFix = useRecorder(({gps}) => gps.lastFix);
  if (guidance === null) {
    return null;
  }
  const {icon, title, message} = getBannerContent(guidance, lastFix, units);
  return (
    <Row accessible testID="turn-cue" style={styles.cue}>
      <Icon
        name={icon}
        size={56}
        color={guidance.progress.status === 'offRoute' ? 'warning' : 'primary'}
      />
      <Column gap="none" isFlexible>
        <Text variant="figure" color="onHeader" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text
          variant="bodyStrong"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}>
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  cue: {
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: darkColors.surface,
  },
});
