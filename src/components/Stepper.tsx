import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

interface StepperProps {
  value: string;
  variant?: 'figure' | 'display';
  decreaseLabel: string;
  increaseLabel: string;
  isAtMin?: boolean;
  isAtMax?: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** A value between a minus and a plus button. */
export function Stepper({
  value,
  variant = 'figure',
  decreaseLabel,
  increaseLabel,
  isAtMin,
  isAtMax,
  onStep,
}: StepperProps): ReactElement {
  return (
    <Row gap="xs" justify="space-between">
      <IconButton
        icon="minus"
        label={decreaseLabel}
        isDisabled={isAtMin}
        onPress={() => onStep(-1)}
      />
      <Text
        aria-live="polite"
        variant={variant}
        align="center"
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={increaseLabel}
        isDisabled={isAtMax}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({value: {minWidth: 40}});
