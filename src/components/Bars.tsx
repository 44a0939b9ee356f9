import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, getZoneColor, radii, useTheme} from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: string;
}

export function ProgressBar({
  label,
  fraction,
  color,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: color ?? colors.primary},
        ]}
      />
    </View>
  );
}

/** Time in each zone as one segmented bar. */
export function ZoneBar({
  label,
  zoneSeconds,
}: {
  label: string;
  zoneSeconds: readonly number[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.zones}>
      {zoneSeconds.map(
        (seconds, zoneIndex) =>
          seconds > 0 && (
            <View
              key={zoneIndex}
              style={[
                styles.zone,
                {flexGrow: seconds, backgroundColor: getZoneColor(zoneIndex)},
              ]}
            />
          ),
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {height: '100%', borderRadius: radii.pill},
  zones: {flexDirection: 'row', gap: 2, height: 18},
  zone: {minWidth: 4, borderRadius: 6},
}));
