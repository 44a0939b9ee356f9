import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {spacing} from '../theme';
import {Card} from './Card';
import {Explainable} from './Explainable';
import type {GlossaryTerm} from './glossary';
import {SCORE_RING_SIZE, ScoreRing, type ScoreRingProps} from './ScoreRing';
import {Stat, type StatProps} from './Stat';
import {Touchable} from './Touchable';

const RING_OVERLAP = 40;

interface RingHeroProps {
  /** Pressing the ring calls `onPress`, or else explains `term`. */
  ring: ScoreRingProps & {
    accessibilityLabel?: string;
    term?: GlossaryTerm;
    onPress?: () => void;
  };
  leftStat: StatProps;
  rightStat: StatProps;
  cardStyle?: StyleProp<ViewStyle>;
  /** The content of the card that the ring overlaps. */
  children: ReactNode;
}

/** A progress ring between two figures on the gradient, overlapping the first card. */
export function RingHero({
  ring,
  leftStat,
  rightStat,
  cardStyle,
  children,
}: RingHeroProps): ReactElement {
  const {accessibilityLabel, term, onPress, ...ringProps} = ring;
  const label = accessibilityLabel ?? `${ring.label}: ${ring.value}`;
  return (
    <View>
      <View pointerEvents="box-none" style={styles.figures}>
        <View style={styles.stat}>
          <Stat {...leftStat} isOnGradient />
        </View>
        {onPress ? (
          <Touchable aria-label={label} onPress={() => onPress()}>
            <ScoreRing {...ringProps} />
          </Touchable>
        ) : (
          <Explainable term={term} label={label}>
            <ScoreRing {...ringProps} />
          </Explainable>
        )}
        <View style={styles.stat}>
          <Stat {...rightStat} isOnGradient />
        </View>
      </View>
      <Card style={[styles.card, cardStyle]}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    height: SCORE_RING_SIZE,
    marginHorizontal: -spacing.sm,
  },
  stat: {flex: 1, marginTop: spacing.md, paddingHorizontal: spacing.xs},
  card: {marginTop: -RING_OVERLAP, paddingTop: RING_OVERLAP + spacing.md},
});
