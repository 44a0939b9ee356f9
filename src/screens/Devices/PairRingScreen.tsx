import type {ReactElement} from 'react';
import {
  Card,
  Column,
  Divider,
  ListRow,
  ScreenLayout,
  showToast,
  Text,
} from '../../components';
import {RingIllustration} from './RingIllustration';
import {RingScanner} from './RingScanner';
import type {DevicesScreenProps} from './types';

export function PairRingScreen({
  navigation,
}: DevicesScreenProps<'PairRing'>): ReactElement {
  function finishPairing(): void {
    showToast('Ring paired');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout title="Pair a ring">
      <Card>
        <RingScanner
          onPaired={finishPairing}
          header={
            <>
              <Column gap="sm" align="center">
                <RingIllustration size={132} />
                <Text variant="title" align="center">
                  Hold your ring close
                </Text>
                <Text variant="caption" color="textMuted" align="center">
                  Works with the Colmi R09 and other QRing rings.
                </Text>
              </Column>
              <Divider />
            </>
          }
        />
      </Card>
      <Card>
        <ListRow
          icon="weather-night"
          title="Sleep from the first night"
          subtitle="Stages, score, HRV and resting heart rate."
        />
        <ListRow
          icon="gauge"
          title="Readiness after seven nights"
          subtitle="It takes a week to learn what’s normal for you."
        />
        <ListRow
          icon="heart-pulse"
          title="Heart rate on rides"
          subtitle="A chest strap takes over when you wear one."
        />
      </Card>
    </ScreenLayout>
  );
}
