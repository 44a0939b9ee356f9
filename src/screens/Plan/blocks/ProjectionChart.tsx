import {format, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Row, Text} from '../../../components';
import {Legend, LineChart} from '../../../components/charts';
import type {BlockPreview} from '../../../services/plan.api';
import {dataColors} from '../../../theme';
import {formatNumber, formatSigned} from '../../../utils/format';

const TICK_COUNT = 4;

export function ProjectionChart({
  days,
}: {
  days: BlockPreview['days'];
}): ReactElement {
  const [cursorIndex, setCursorIndex] = useState(days.length - 1);
  const cursorDay = days[cursorIndex];
  const formatDate = (index: number) =>
    format(parseISO(days[index]!.date), 'd MMM');
  const tickStep = 7 * Math.ceil(days.length / 7 / TICK_COUNT);
  const indices = days.map((_, index) => index);
  return (
    <>
      <LineChart
        accessibilityLabel="Projected fitness and form"
        xValues={indices}
        xTicks={indices.filter(index => index % tickStep === 0)}
        series={[
          {
            values: days.map(({ctl}) => ctl),
            color: dataColors.blue,
            strokeWidth: 3,
          },
          {
            values: days.map(({tsb}) => tsb),
            color: dataColors.orange,
            strokeWidth: 1.5,
          },
        ]}
        formatX={formatDate}
        formatY={formatNumber}
        cursorIndex={cursorIndex}
        onCursorChange={setCursorIndex}
      />
      {cursorDay && (
        <Row justify="space-between">
          <Text variant="captionStrong">{formatDate(cursorIndex)}</Text>
          <Legend
            items={[
              {
                label: `Fitness ${formatNumber(cursorDay.ctl)}`,
                color: dataColors.blue,
              },
              {
                label: `Form ${formatSigned(cursorDay.tsb)}`,
                color: dataColors.orange,
              },
            ]}
          />
        </Row>
      )}
    </>
  );
}
