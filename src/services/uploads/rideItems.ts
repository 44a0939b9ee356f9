import uuid from 'react-native-uuid';
import type {FinishedRide} from '../../recording/finishedRide';
import {formatIsoDate} from '../../utils/format';
import type {Schemas} from '../apiClient';
import {compareNewestFirst, type Ride, type RideListItem} from '../rideCache';
import type {UploadItem, UploadStatus} from './types';
import type {UploadQueue} from './uploadQueue';

export type RideChanges = Schemas['RideUpdate'];

/** The payload of each kind of item. The group id of all three is the ride's id. */
export interface RidePayloads {
  ride: FinishedRide;
  rideUpdate: {rideId: string; changes: RideChanges};
  rideDelete: {rideId: string};
}

export interface SyncState {
  syncStatus: UploadStatus | 'synced';
}

export interface OwnedRide {
  id: string;
  userId: string;
  title: string;
}

/** Resolves once the ride is in the stored queue. Saving the same ride again has no effect. */
export function saveFinishedRide(
  queue: UploadQueue,
  ride: FinishedRide,
): Promise<void> {
  return queue.enqueue({
    id: ride.id,
    userId: ride.userId,
    kind: 'ride',
    groupId: ride.id,
    label: `Ride: ${ride.title}`,
    payload: ride,
  });
}

export function updateRide(
  queue: UploadQueue,
  {id, userId, title}: OwnedRide,
  changes: RideChanges,
): Promise<void> {
  return queue.enqueue({
    id: uuid.v4(),
    userId,
    kind: 'rideUpdate',
    groupId: id,
    label: `Edited ride: ${changes.title ?? title}`,
    payload: {rideId: id, changes} satisfies RidePayloads['rideUpdate'],
  });
}

/** An unsynced ride is deleted on the server too, since part of it may have arrived. */
export function deleteRide(
  queue: UploadQueue,
  {id, userId, title}: OwnedRide,
): Promise<void> {
  return queue.enqueue(
    {
      id: uuid.v4(),
      userId,
      kind: 'rideDelete',
      groupId: id,
      label: `Deleted ride: ${title}`,
      payload: {rideId: id} satisfies RidePayloads['rideDelete'],
    },
    {replacesGroup: true},
  );
}

function selectItems<Kind extends keyof RidePayloads>(
  items: UploadItem[],
  kind: Kind,
): UploadItem<RidePayloads[Kind]>[] {
  return items.filter(
    (item): item is UploadItem<RidePayloads[Kind]> => item.kind === kind,
  );
}

export function convertFinishedRide(ride: FinishedRide): Ride {
  const start = new Date(ride.startMs);
  return {
    ...ride.metrics,
    id: ride.id,
    title: ride.title,
    start: start.toISOString(),
    localDate: formatIsoDate(start),
    state: 'saved',
    analysisState: 'pending',
    workoutId: ride.workoutId,
    effort: null,
    isVirtual: false,
    pointCount: ride.pointCount,
    powerSource: ride.powerSource,
    altitudeSource: ride.altitudeSource,
    ftpW: ride.profile.ftpW,
    weightKg: ride.profile.weightKg,
    polylines: ride.polylines,
    thumbnailPolylines: ride.polylines,
  };
}

/** The rides that are waiting to be uploaded, with the phone's figures. */
export function selectQueuedRides(items: UploadItem[]): Ride[] {
  return selectItems(items, 'ride').map(item =>
    convertFinishedRide(item.payload),
  );
}

/** A ride whose deletion was refused is shown again, with its Retry. */
export function isRideDeleted(items: UploadItem[], rideId: string): boolean {
  return selectItems(items, 'rideDelete').some(
    item => item.groupId === rideId && item.status !== 'failed',
  );
}

/** Applies the ride's queued edits and adds the status of its next item. */
export function applyQueuedChanges<Item extends RideListItem>(
  ride: Item,
  items: UploadItem[],
): Item & SyncState {
  const groupItems = items.filter(item => item.groupId === ride.id);
  const editedRide = selectItems(groupItems, 'rideUpdate').reduce(
    (result, item) => ({...result, ...item.payload.changes}),
    ride,
  );
  return {...editedRide, syncStatus: groupItems[0]?.status ?? 'synced'};
}

/** The list as it will be once `items` have been sent, newest first. */
export function mergeRideList(
  rides: RideListItem[],
  items: UploadItem[],
): (RideListItem & SyncState)[] {
  // A queued ride that is also on the server appears once; the later entry wins.
  const rideById = new Map(rides.map(ride => [ride.id, ride]));
  return [...rideById.values()]
    .filter(ride => !isRideDeleted(items, ride.id))
    .sort(compareNewestFirst)
    .map(ride => applyQueuedChanges(ride, items));
}
