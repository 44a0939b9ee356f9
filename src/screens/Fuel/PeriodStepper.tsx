import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton, Row, Text, Touchable} from '../../components';
import {sizes} from '../../theme';

interface PeriodStepperProps {
  period: 'day' | 'week';
  label: string;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  onPressLabel?: () => void;
}

/** Previous and next buttons around the name of a day or week, for the header or the gradient. */
export function PeriodStepper({
  period,
  label,
  hasNext,
  onStep,
  onPressLabel,
}: PeriodStepperProps): ReactElement {
  const text = (
    <Text
      variant={period === 'week' ? 'heading' : 'bodyStrong'}
      color="onHeader"
      maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  );
  return (
    <Row gap="none" justify="space-between">
      <IconButton
        icon="chevron-left"
        label={`Previous ${period}`}
        variant="header"
        onPress={() => onStep(-1)}
      />
      {onPressLabel ? (
        <Touchable
          aria-label={`${label}, choose a date`}
          onPress={() => onPressLabel()}
          style={styles.label}>
          {text}
        </Touchable>
      ) : (
        text
      )}
      <IconButton
        icon="chevron-right"
        label={`Next ${period}`}
        variant="header"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
