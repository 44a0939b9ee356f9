import type {ReactElement} from 'react';
import {Column, Row, Stepper, Text} from '../../../components';

interface CountFieldProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function CountField({
  label,
  hint,
  value,
  min,
  max,
  onChange,
}: CountFieldProps): ReactElement {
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
      <Stepper
        value={String(value)}
        decreaseLabel={`Fewer ${label.toLowerCase()}`}
        increaseLabel={`More ${label.toLowerCase()}`}
        isAtMin={value <= min}
        isAtMax={value >= max}
        onStep={direction => onChange(value + direction)}
      />
    </Row>
  );
}
