import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {createStyles, radii, useTheme} from '../../theme';
import {decodePolyline} from '../../utils/geo';
import {Icon} from '../Icon';
import {createThumbnailPath} from './thumbnailPath';

const MARGIN_FRACTION = 0.15;

interface RouteThumbnailProps {
  /** Encoded polylines. Without any, a bicycle icon is shown. */
  polylines: readonly string[];
  size?: number;
}

export function RouteThumbnail({
  polylines,
  size = 64,
}: RouteThumbnailProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const path = useMemo(
    () =>
      createThumbnailPath(
        polylines.map(decodePolyline),
        size,
        size * MARGIN_FRACTION,
      ),
    [polylines, size],
  );
  return (
    <View aria-hidden style={[styles.tile, {width: size, height: size}]}>
      {path === '' ? (
        <Icon name="bike" color="primary" />
      ) : (
        <Svg width={size} height={size}>
          <Path
            d={path}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryMuted,
  },
}));
