import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, IconButton, Row, Text} from '../../components';
import {sizes, useTheme} from '../../theme';
import {formatTimer} from '../../utils/format';

const STEP_S = 10;

interface TrimSliderProps {
  edge: 'Start' | 'End';
  valueS: number;
  durationS: number;
  minS: number;
  maxS: number;
  onChange: (valueS: number) => void;
}

export function TrimSlider({
  edge,
  valueS,
  durationS,
  minS,
  maxS,
  onChange,
}: TrimSliderProps): ReactElement {
  const {colors} = useTheme();
  const changeValue = (newValueS: number): void =>
    onChange(Math.max(minS, Math.min(maxS, Math.round(newValueS))));
  return (
    <Column gap="none">
      <Row justify="space-between">
        <Text variant="captionStrong" color="textMuted">
          {edge}
        </Text>
        <Text variant="bodyStrong">{formatTimer(valueS)}</Text>
      </Row>
      <Row gap="sm">
        <IconButton
          icon="minus"
          label={`${edge} ${STEP_S} seconds earlier`}
          isDisabled={valueS <= minS}
          onPress={() => changeValue(valueS - STEP_S)}
        />
        <Slider
          accessibilityLabel={edge}
          aria-valuetext={formatTimer(valueS)}
          value={valueS}
          maximumValue={durationS}
          lowerLimit={minS}
          upperLimit={maxS}
          step={1}
          onValueChange={changeValue}
          minimumTrackTintColor={
            edge === 'Start' ? colors.border : colors.primary
          }
          maximumTrackTintColor={
            edge === 'Start' ? colors.primary : colors.border
          }
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={`${edge} ${STEP_S} seconds later`}
          isDisabled={valueS >= maxS}
          onPress={() => changeValue(valueS + STEP_S)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: {flex: 1, height: sizes.touchTarget},
});
