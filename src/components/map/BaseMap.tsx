import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {MapViewProps} from '../../platform/map';
import {usePlatform} from '../../platform/PlatformContext';
import {createStyles, radii, spacing} from '../../theme';
import {Text} from '../Text';
import {getMapPalette} from './mapPalette';
import {useMapStyle} from './useMapStyle';

export interface BaseMapProps extends Omit<MapViewProps, 'mapStyle'> {
  /** The height of whatever covers the bottom of the map; the attribution stays above it. */
  bottomInset?: number;
  onLayout?: ViewProps['onLayout'];
  children?: ReactNode;
}

/** The themed offline map with its attribution. */
export function BaseMap({
  bottomInset = 0,
  style,
  onLayout,
  children,
  ...viewProps
}: BaseMapProps): ReactElement {
  const MapView = usePlatform().map.View;
  const mapStyle = useMapStyle();
  const styles = useStyles();
  return (
    <View style={[styles.container, style]} onLayout={onLayout}>
      {typeof mapStyle === 'object' && (
        <MapView
          {...viewProps}
          mapStyle={mapStyle}
          style={StyleSheet.absoluteFill}
        />
      )}
      {mapStyle === 'failed' && (
        <Text color="textMuted" align="center">
          The map could not be loaded.
        </Text>
      )}
      <View style={[styles.attribution, {bottom: bottomInset + spacing.xs}]}>
        <Text color="textMuted" style={styles.attributionText}>
          © OpenStreetMap contributors
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({isDark}) => ({
  container: {
    overflow: 'hidden',
    justifyContent: 'center',
    backgroundColor: getMapPalette(isDark).land,
  },
  attribution: {
    position: 'absolute',
    left: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: getMapPalette(isDark).labelHalo,
    pointerEvents: 'none',
  },
  attributionText: {fontSize: 9, lineHeight: 14},
}));
