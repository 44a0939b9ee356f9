import type {ReactElement} from 'react';
import {Column, ProgressBar, Row, Text} from '../../components';
import type {Macros} from '../../services/macros';
import {formatNumber} from '../../utils/format';
import type {Nutrient} from './nutrients';

export function NutrientBars({
  nutrients,
  eaten,
  target,
}: {
  nutrients: Nutrient[];
  eaten: Macros;
  target: Macros;
}): ReactElement {
  return (
    <Column>
      {nutrients.map(({key, label, unit, color}) => (
        <Column key={key} gap="xs">
          <Row aria-hidden justify="space-between">
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="caption" color="textMuted">
              <Text variant="captionStrong">{formatNumber(eaten[key])}</Text>
              {` / ${formatNumber(target[key])} ${unit}`}
            </Text>
          </Row>
          <ProgressBar
            label={`${label}: ${formatNumber(eaten[key])} of ${formatNumber(target[key])} ${unit}`}
            fraction={eaten[key] / target[key]}
            color={color}
          />
        </Column>
      ))}
    </Column>
  );
}
