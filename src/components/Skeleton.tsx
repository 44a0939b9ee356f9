import type {ReactElement} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../theme';
import {Card} from './Card';
import {Column} from './Layout';

const LINES = [
  {y: 0, width: '45%', height: 16},
  {y: 30, width: '100%', height: 12},
  {y: 54, width: '72%', height: 12},
];

/** Placeholder lines for the inside of a card. */
export function SkeletonLines(): ReactElement {
  const {colors} = useTheme();
  return (
    <ContentLoader
      width="100%"
      height={66}
      animate={!useReducedMotion()}
      backgroundColor={colors.surfaceMuted}
      foregroundColor={colors.border}>
      {LINES.map(line => (
        <Rect key={line.y} {...line} rx={6} />
      ))}
    </ContentLoader>
  );
}

export function Skeleton({cardCount = 3}: {cardCount?: number}): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <SkeletonLines />
        </Card>
      ))}
    </Column>
  );
}
