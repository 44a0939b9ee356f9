import type {
  ImportDetail,
  ImportListItem,
  ImportResult,
} from '../../../services/imports.api';

export const IMPORTED_RESULT: ImportResult = {
  filename: 'malbun.fit',
  status: 'imported',
  rideId: 'ride-1',
  ride: {title: 'Malbun climb', localDate: '2024-06-13', distanceM: 41_300},
};

export const REFUSED_RESULT: ImportResult = {
  filename: 'run.gpx',
  status: 'refused',
  errorCode: 'other_sport',
  error: 'This is not a ride: its sport is running.',
};

export function createTestImport(
  results: ImportResult[],
  overrides: Partial<ImportDetail> = {},
): ImportDetail & ImportListItem {
  const countResults = (status: ImportResult['status']) =>
    results.filter(result => result.status === status).length;
  return {
    id: 'import-1',
    createdAt: '2026-06-13T08:00:00Z',
    filename: 'export.zip',
    state: 'complete',
    progress: 1,
    importedCount: countResults('imported'),
    duplicateCount: countResults('duplicate'),
    refusedCount: countResults('refused'),
    firstResult: results[0] ?? null,
    results,
    ...overrides,
  };
}
