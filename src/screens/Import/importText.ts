import type {ImportDetail} from '../../services/imports.api';
import {formatCount, formatNumber} from '../../utils/format';

type ImportCounts = Pick<
  ImportDetail,
  'importedCount' | 'duplicateCount' | 'refusedCount'
>;

export const STOPPED_TEXT =
  'This import stopped before the end. Choose the file again; rides that are already here won’t be added twice.';

/** "412 rides added · 3 already here · 2 skipped" */
export function formatImportCounts({
  importedCount,
  duplicateCount,
  refusedCount,
}: ImportCounts): string {
  return [
    `${formatCount(importedCount, 'ride')} added`,
    duplicateCount > 0 && `${formatNumber(duplicateCount)} already here`,
    refusedCount > 0 && `${formatNumber(refusedCount)} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
}
