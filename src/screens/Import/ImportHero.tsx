import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Button, Column, RingHero, Text} from '../../components';
import type {ImportDetail} from '../../services/imports.api';
import {formatNumber} from '../../utils/format';
import {STOPPED_TEXT} from './importText';

const STATE_TEXT: Record<ImportDetail['state'], string> = {
  pending: 'You can leave this screen or close the app. The import carries on.',
  complete: 'All done. Your fitness, records and heat map are up to date.',
  failed: STOPPED_TEXT,
};

interface ImportHeroProps {
  rideImport: ImportDetail;
  children: ReactNode;
}

export function ImportHero({
  rideImport,
  children,
}: ImportHeroProps): ReactElement {
  const navigation = useNavigation();
  const {filename, state, progress, importedCount} = rideImport;
  return (
    <RingHero
      ring={{
        value: formatNumber(importedCount),
        label: importedCount === 1 ? 'ride added' : 'rides added',
        fraction: progress,
      }}
      leftStat={{
        label: 'Already here',
        value: formatNumber(rideImport.duplicateCount),
      }}
      rightStat={{
        label: 'Skipped',
        value: formatNumber(rideImport.refusedCount),
      }}>
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {state === 'pending'
            ? `Importing, ${Math.floor(progress * 100)}%`
            : filename}
        </Text>
        <Text color={state === 'failed' ? 'error' : 'textMuted'} align="center">
          {STATE_TEXT[state]}
        </Text>
      </Column>
      {state === 'complete' && importedCount > 0 && (
        <Button
          label="See your fitness"
          icon="chart-line"
          variant="secondary"
          onPress={() => navigation.navigate('Fitness')}
        />
      )}
      {children}
    </RingHero>
  );
}
