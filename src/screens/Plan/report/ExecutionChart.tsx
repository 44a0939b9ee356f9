import {type ReactElement, useState} from 'react';
import {Row, Text} from '../../../components';
import {Legend, LineChart} from '../../../components/charts';
import type {IntervalReport} from '../../../services/workouts.api';
import {dataColors} from '../../../theme';
import {formatNumber, formatTimer} from '../../../utils/format';

export function ExecutionChart({
  samples,
}: {
  samples: IntervalReport['samples'];
}): ReactElement {
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const sample = samples[cursorIndex ?? -1];
  const formatValue = (valueW?: number) =>
    valueW === undefined ? '' : ` ${valueW} W`;
  const powersW = samples.map(({powerW}) => powerW);
  const targetsW = samples.map(({targetW}) => targetW);
  return (
    <>
      <LineChart
        accessibilityLabel="Power against target"
        height={140}
        xValues={samples.map(({timeS}) => timeS / 60)}
        yDomain={[0, Math.max(...powersW, ...targetsW)]}
        series={[
          {
            values: targetsW,
            color: dataColors.blue,
            isFilled: true,
            strokeWidth: 1,
          },
          {values: powersW, color: dataColors.orange, strokeWidth: 2},
        ]}
        formatX={minutes => `${minutes} min`}
        formatY={powerW => `${formatNumber(powerW)} W`}
        cursorIndex={cursorIndex}
        onCursorChange={setCursorIndex}
      />
      <Row justify="space-between">
        <Legend
          items={[
            {
              label: `Target${formatValue(sample?.targetW)}`,
              color: dataColors.blue,
            },
            {
              label: `Power${formatValue(sample?.powerW)}`,
              color: dataColors.orange,
            },
          ]}
        />
        {sample && (
          <Text variant="captionStrong">{formatTimer(sample.timeS)}</Text>
        )}
      </Row>
    </>
  );
}
