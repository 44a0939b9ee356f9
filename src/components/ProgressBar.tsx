import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radii, useTheme} from '../theme';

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

const useStyles = createStyles(({colors}) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {height: '100%', borderRadius: radii.pill},
}));
