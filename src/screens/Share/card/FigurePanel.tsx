import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {createStyles, radii, spacing, useTheme} from '../../../theme';
import {formatPath, type Point, type Size} from '../routePath';
import {CardText} from './CardText';
import type {Figure} from './figures';

const PROFILE_INSET = 3;
/** A lower profile would be a straight line across the panel. */
const MIN_VISIBLE_PEAK = 0.04;
const PROFILE_BASE_HEIGHT = 8;

function ProfileChart({
  profile,
  width,
  height: maxHeight,
}: Size & {profile: Point[]}): ReactElement {
  const {primary} = useTheme().colors;
  const gradientId = useId();
  const range = maxHeight - PROFILE_INSET - PROFILE_BASE_HEIGHT;
  // A flat ride's chart is lower, which leaves the space to the route.
  const peak = Math.max(...profile.map(({y}) => y));
  const height = maxHeight - (1 - peak) * range;
  const line = formatPath(
    profile.map(({x, y}) => ({
      x: x * width,
      y: PROFILE_INSET + (peak - y) * range,
    })),
  );
  return (
    <Svg width={width} height={height} testID="profile">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={primary} stopOpacity={0.45} />
          <Stop offset={1} stopColor={primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${height}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={primary}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface FigurePanelProps {
  figures: Figure[];
  profile: Point[];
  profileSize: Size;
}

export function FigurePanel({
  figures,
  profile,
  profileSize,
}: FigurePanelProps): ReactElement {
  const styles = useStyles();
  const columnCount = figures.length === 4 ? 2 : Math.min(figures.length, 3);
  return (
    <View style={styles.panel}>
      {profile.some(({y}) => y >= MIN_VISIBLE_PEAK) && (
        <ProfileChart profile={profile} {...profileSize} />
      )}
      <View style={styles.figures}>
        {figures.map(({label, value, unit}) => (
          <View
            key={label}
            style={{width: `${Math.floor(100 / columnCount)}%`}}>
            <CardText variant="figure" align="center" style={styles.value}>
              {value}
              {unit !== '' && (
                <CardText variant="captionStrong" color="textMuted">
                  {` ${unit}`}
                </CardText>
              )}
            </CardText>
            <CardText
              variant="caption"
              color="textMuted"
              align="center"
              style={styles.label}>
              {label}
            </CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, isDark}) => ({
  panel: {
    gap: 2,
    paddingVertical: 10,
    overflow: 'hidden',
    borderRadius: radii.tile + spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: isDark ? colors.border : colors.primaryMuted,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.xs,
  },
  value: {fontSize: 21, lineHeight: 27},
  label: {fontSize: 11, lineHeight: 15},
}));
