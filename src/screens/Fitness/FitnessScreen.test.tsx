import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {renderScreen} from '../../../dev/testing';
import type {LoadStatus} from '../../services/training.api';
import {FitnessScreen} from './FitnessScreen';
import {LoadCard} from './LoadCard';

const DAY = {date: '2025-06-04', tss: 80, ctl: 50, atl: 62, tsb: -9};
const BUILDING: LoadStatus = {
  today: DAY,
  trend: 'building',
  summary: 'Your fitness is building.',
  ctlChangePerWeek: 3,
  isDiggingHole: false,
};

function renderWithStatus(Screen: ComponentType, status: LoadStatus | null) {
  return renderScreen(Screen, {
    setUpApi(api) {
      api.on('GET', '/training-load', () => ({
        items: status ? [DAY] : [],
        status,
      }));
      api.on('GET', '/training-weeks', () => ({items: [], nextCursor: null}));
      api.on('GET', '/power-curve', () => ({items: [], suggestedFtp: null}));
    },
  });
}

describe('FitnessScreen', () => {
  it('leads with the plain sentence', async () => {
    await renderWithStatus(FitnessScreen, BUILDING);

    expect(
      await screen.findByText('Your fitness is building.'),
    ).toBeOnTheScreen();
  });

  it('names the weekly TSS that keeps CTL level', async () => {
    await renderWithStatus(FitnessScreen, BUILDING);

    expect(
      await screen.findByText(/350 TSS a week keeps it level/),
    ).toBeOnTheScreen();
  });

  it('requests all time without a start date', async () => {
    const {api} = await renderWithStatus(FitnessScreen, BUILDING);

    fireEvent.press(await screen.findByRole('radio', {name: 'All'}));

    await waitFor(() =>
      expect(api.getRequests('GET', '/training-load').at(-1)?.query).toEqual({
        maxCount: '400',
      }),
    );
  });

  it('shows no figures without training', async () => {
    await renderWithStatus(FitnessScreen, null);

    expect(
      await screen.findByText('Fitness starts with a ride'),
    ).toBeOnTheScreen();
  });
});

describe('LoadCard', () => {
  it('flags digging a hole', async () => {
    await renderWithStatus(LoadCard, {
      ...BUILDING,
      trend: 'fatigued',
      isDiggingHole: true,
    });

    expect(
      await screen.findByRole('button', {name: 'Fitness: Digging a hole'}),
    ).toBeOnTheScreen();
  });

  it('dates figures that are from an earlier day', async () => {
    await renderWithStatus(LoadCard, BUILDING);

    expect(await screen.findByText('Building · 4 Jun 2025')).toBeOnTheScreen();
  });
});
