import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing';
import type {ImportDetail} from '../../services/imports.api';
import {
  createTestImport,
  IMPORTED_RESULT,
  REFUSED_RESULT,
} from './__tests__/testImports';
import {ImportResultsScreen} from './ImportResultsScreen';

function renderResults(rideImport: ImportDetail) {
  return renderScreen(ImportResultsScreen, {
    params: {importId: rideImport.id},
    setUpApi: api => api.on('GET', '/rides/imports/{id}', () => rideImport),
  });
}

it('shows the progress of a running import', async () => {
  await renderResults(
    createTestImport([IMPORTED_RESULT], {state: 'pending', progress: 0.25}),
  );

  expect(await screen.findByText('Importing, 25%')).toBeOnTheScreen();
});

it('filters the list to skipped files', async () => {
  await renderResults(createTestImport([IMPORTED_RESULT, REFUSED_RESULT]));
  await screen.findByText('Malbun climb');

  await userEvent.press(screen.getByRole('radio', {name: 'Skipped'}));

  expect(screen.getByText('run.gpx')).toBeOnTheScreen();
  expect(screen.queryByText('Malbun climb')).toBeNull();
});

it('does not link to a deleted ride', async () => {
  await renderResults(
    createTestImport([{filename: 'a.fit', status: 'imported'}]),
  );

  expect(await screen.findByText(/since been deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /a\.fit/})).toBeNull();
});

it('says what to do after a stopped import', async () => {
  await renderResults(createTestImport([IMPORTED_RESULT], {state: 'failed'}));

  expect(await screen.findByText(/Choose the file again/)).toBeOnTheScreen();
});
