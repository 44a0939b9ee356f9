import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MARK_PATH, MARK_SIZE} from '../../../assets/brand/mark';
import {Icon, Row, ScoreRing} from '../../../components';
import {useUnits} from '../../../hooks/useUnits';
import type {LatLon} from '../../../platform/map';
import type {Ride} from '../../../services/rides.api';
import type {PersonalRecord} from '../../../services/training.api';
import {
  createStyles,
  dataColors,
  radii,
  spacing,
  useTheme,
} from '../../../theme';
import {formatNumber} from '../../../utils/format';
import {formatRecordValue, RECORD_DESCRIPTIONS} from '../../History/recordText';
import {Backdrop} from '../Backdrop';
import {STORY_SIZE} from '../PreviewFrame';
import {RouteDrawing} from '../RouteDrawing';
import type {Point} from '../routePath';
import {CardText} from './CardText';
import {FigurePanel} from './FigurePanel';
import type {Figure} from './figures';

const MARGIN = 16;
const LONG_TITLE_MIN_LENGTH = 30;
const CROWDED_RING_SCALE = 0.55;

export const CARD_LAYOUTS = {
  square: {
    size: {width: 360, height: 360},
    paddingVertical: MARGIN,
    title: {variant: 'title', numberOfLines: 2},
    longTitle: {variant: 'heading', numberOfLines: 2},
    ringScale: 1,
    profileHeight: 32,
    maxRecordCount: 2,
  },
  story: {
    size: STORY_SIZE,
    // Story viewers cover the top and the bottom with their own controls.
    paddingVertical: 52,
    title: {variant: 'figure', numberOfLines: 2},
    longTitle: {variant: 'title', numberOfLines: 3},
    ringScale: 1.4,
    profileHeight: 56,
    maxRecordCount: 4,
  },
} as const;

export type CardFormat = keyof typeof CARD_LAYOUTS;

interface RideCardProps {
  ride: Ride;
  format: CardFormat;
  lines: LatLon[][];
  profile: Point[];
  figures: Figure[];
  records: PersonalRecord[];
}

function Brand(): ReactElement {
  const {colors} = useTheme();
  return (
    <Row gap="xs">
      <Svg width={18} height={18} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        <Path d={MARK_PATH} fill={colors.primary} fillRule="evenodd" />
      </Svg>
      <CardText variant="captionStrong">Chainring</CardText>
    </Row>
  );
}

function RecordBadge({
  record: {kind, value},
}: {
  record: PersonalRecord;
}): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const {title, dimension} = RECORD_DESCRIPTIONS[kind];
  return (
    <Row gap="xs" style={styles.badge}>
      <Icon name="trophy" size={12} color="warning" />
      <CardText
        variant="captionStrong"
        color="warning"
        style={styles.badgeText}>
        {dimension
          ? title
          : `${title} ${formatRecordValue(kind, value, units)}`}
      </CardText>
    </Row>
  );
}

/** Takes its appearance from the nearest `ThemeContext`. A ride without a route shows a ring. */
export function RideCard({
  ride,
  format: cardFormat,
  lines,
  profile,
  figures,
  records,
}: RideCardProps): ReactElement {
  const styles = useStyles();
  const layout = CARD_LAYOUTS[cardFormat];
  const {size, paddingVertical} = layout;
  const isTitleLong = ride.title.length >= LONG_TITLE_MIN_LENGTH;
  const isCrowded =
    cardFormat === 'square' &&
    (figures.length > 3 || records.length > 0 || isTitleLong);
  const ringScale = isCrowded ? CROWDED_RING_SCALE : layout.ringScale;
  return (
    <View style={[styles.card, size, {paddingVertical}]}>
      <Backdrop {...size} />
      <View style={styles.heading}>
        <Row justify="space-between">
          <CardText variant="caption" color="textMuted">
            {format(new Date(ride.start), 'EEEE d MMMM yyyy')}
          </CardText>
          <Brand />
        </Row>
        <CardText {...(isTitleLong ? layout.longTitle : layout.title)}>
          {ride.title}
        </CardText>
      </View>
      {lines.length > 0 ? (
        <RouteDrawing lines={lines} />
      ) : (
        <View style={styles.ringArea}>
          <View style={{transform: [{scale: ringScale}]}}>
            <ScoreRing
              value={formatNumber(ride.if, 2)}
              label="Intensity"
              fraction={ride.if ?? 0}
              color={dataColors.orange}
            />
          </View>
        </View>
      )}
      {records.length > 0 && (
        <View style={styles.records}>
          {records.slice(-layout.maxRecordCount).map(record => (
            <RecordBadge key={record.kind} record={record} />
          ))}
        </View>
      )}
      <FigurePanel
        figures={figures}
        profile={profile}
        profileSize={{
          width: size.width - 2 * MARGIN,
          height: layout.profileHeight,
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {gap: 6, paddingHorizontal: MARGIN, backgroundColor: colors.background},
  heading: {paddingHorizontal: spacing.xs},
  ringArea: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  records: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.warningMuted,
  },
  badgeText: {fontSize: 11},
}));
