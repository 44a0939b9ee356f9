import {ApiError, getErrorText} from '../../../services/apiError';
import type {TilePack} from '../../../services/tilePacks';
import {formatNumber} from '../../../utils/format';

const BYTES_PER_MEGABYTE = 1_000_000;

export function formatSize(sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  return `${formatNumber(megabytes, megabytes < 10 ? 1 : 0)}\u00A0MB`;
}

export function formatPackProgress({
  downloadedBytes,
  region,
}: TilePack): string {
  return `${formatSize(downloadedBytes)} of ${formatSize(region.sizeBytes)}`;
}

export function getPackErrorText({error}: TilePack): string {
  return error instanceof ApiError
    ? getErrorText(error)
    : 'The map couldn’t be saved. Free up some space on your phone and try again.';
}
