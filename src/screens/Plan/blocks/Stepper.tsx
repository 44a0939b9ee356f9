import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, IconButton, Row, Text} from '../../../components';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  return (
    <Row gap="xs">
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon="minus"
        label={`Fewer ${label.toLowerCase()}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        variant="figure"
        align="center"
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`More ${label.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({value: {minWidth: 40}});
