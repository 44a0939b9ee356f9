import {scaleLinear} from 'd3-scale';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {getDomain} from './series';
import {SeriesPaths, type SeriesProps} from './SeriesPaths';

const INSET = 3;

interface SparklineProps extends Omit<SeriesProps, 'xValues'> {
  height?: number;
}

/** A decorative trend without axes, for a card that opens the full chart. */
export function Sparkline({
  series,
  band,
  height = 48,
}: SparklineProps): ReactElement {
  const [width, setWidth] = useState(0);
  const xValues = (series[0]?.values ?? []).map((_, index) => index);
  const yDomain = getDomain([
    ...series.flatMap(({values}) => values),
    ...(band?.range ?? []),
  ]);
  return (
    <View
      aria-hidden
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height} pointerEvents="none">
        <SeriesPaths
          xValues={xValues}
          series={series}
          band={band}
          xScale={scaleLinear(getDomain(xValues), [INSET, width - INSET])}
          yScale={scaleLinear(yDomain, [height - INSET, INSET])}
        />
      </Svg>
    </View>
  );
}
