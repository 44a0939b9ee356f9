import type {QueryClient} from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import type {RingData} from '../../devices/ring/ringData';
import type {RingUploads} from '../../devices/ring/ringTypes';
import type {FileSystem} from '../../platform/files';
import type {ApiClient} from '../apiClient';
import {recoveryKeys} from '../recoveryKeys';
import type {UploadHandler} from './types';
import type {UploadQueue} from './uploadQueue';

/** One group keeps a deletion in order with the data before and after it. */
export const RING_GROUP_ID = 'ring';
const DATA_KIND = 'ringData';
const PAIRING_KIND = 'ringPairing';
const MAX_BATCH_SIZE = 5000;

type PairingPayload = Parameters<RingUploads['enqueuePairing']>[1];

interface DataPayload {
  fileId: string;
}

interface DataFile {
  version: 1;
  readings: RingData['readings'];
  sleepSessions: {id: string; body: RingData['sleepSessions'][number]}[];
}

/** The path is not stored, because iOS moves the document directory in an app update. */
function getDataPath(files: FileSystem, {fileId}: DataPayload): string {
  return `${files.documentDirectory}/ring/${fileId}.json`;
}

export function createRingUploads(
  queue: UploadQueue,
  files: FileSystem,
): RingUploads {
  return {
    async enqueueData(userId, {readings, sleepSessions}) {
      if (readings.length === 0 && sleepSessions.length === 0) {
        return;
      }
      const payload: DataPayload = {fileId: uuid.v4()};
      const file: DataFile = {
        version: 1,
        readings,
        sleepSessions: sleepSessions.map(body => ({id: uuid.v4(), body})),
      };
      await files.writeText(getDataPath(files, payload), JSON.stringify(file));
      await queue.enqueue({
        id: payload.fileId,
        userId,
        kind: DATA_KIND,
        groupId: RING_GROUP_ID,
        label: 'Ring data',
        payload,
      });
    },
    enqueuePairing: (userId, payload) =>
      queue.enqueue(
        {
          id: uuid.v4(),
          userId,
          kind: PAIRING_KIND,
          groupId: RING_GROUP_ID,
          label: 'Ring pairing',
          payload,
        },
        {replacesGroup: payload.deletesData},
      ),
  };
}

export function createRingUploadHandlers({
  api,
  files,
  queryClient,
}: {
  api: ApiClient;
  files: FileSystem;
  queryClient: QueryClient;
}): [UploadHandler<DataPayload>, UploadHandler<PairingPayload>] {
  const refetchRecovery = () =>
    queryClient.invalidateQueries({queryKey: recoveryKeys.all});

  return [
    {
      kind: DATA_KIND,
      async upload(payload, {throwIfCancelled}) {
        const {readings, sleepSessions}: DataFile = JSON.parse(
          await files.readText(getDataPath(files, payload)),
        );
        // Readings go first, so that no night is ever scored from its sleep alone.
        for (let index = 0; index < readings.length; index += MAX_BATCH_SIZE) {
          throwIfCancelled();
          const items = readings.slice(index, index + MAX_BATCH_SIZE);
          await api.POST('/ring-readings', {body: {items}});
        }
        for (const {id, body} of sleepSessions) {
          throwIfCancelled();
          await api.PUT('/sleep-sessions/{id}', {params: {path: {id}}, body});
        }
        await refetchRecovery();
      },
      removeSource: payload => files.remove(getDataPath(files, payload)),
    },
    {
      kind: PAIRING_KIND,
      async upload({ringId, deletesData}, {throwIfCancelled}) {
        await api.PATCH('/users/me', {body: {ringId}});
        if (deletesData) {
          throwIfCancelled();
          await api.DELETE('/ring-data');
          await queryClient.resetQueries({queryKey: recoveryKeys.all});
        }
      },
    },
  ];
}
