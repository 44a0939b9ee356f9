import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {View} from 'react-native';
import uuid from 'react-native-uuid';
import {useAppServices} from '../core/AppServicesContext';
import {getData, type Schemas} from './apiClient';
import {ApiError} from './apiError';
import {downloadFile, type TransferServices} from './fileTransfer';
import type {Ride} from './rides.api';
import {enqueueMedia} from './uploads/mediaUploads';

export type HiddenZone = Schemas['HiddenZone'];
export type Flyover = Schemas['Flyover'];
export type FlyoverOptions = Required<Schemas['FlyoverRequest']>;

export interface Clip {
  path: string;
  uri: string;
}

interface CardCapture {
  view: View;
  sizePx: {width: number; height: number};
}

const FLYOVER_POLL_INTERVAL_MS = 5_000;

/** The first element is the resource name of the server's `invalidate` event. */
const sharingKeys = {
  hiddenZone: ['hiddenZone'],
  flyover: (rideId: string) => ['flyovers', rideId] as const,
  clip: (mediaId: string) => ['clips', mediaId] as const,
} as const;

/** Fetched at sign-in and kept, because a card made offline needs it. */
export function useHiddenZone(): UseQueryResult<HiddenZone> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: sharingKeys.hiddenZone,
    queryFn: () => getData(api.GET('/users/me/hidden-zone')),
    staleTime: Infinity,
    meta: {isEssential: true},
  });
}

/** Captures the card, opens the share sheet, and then queues the image behind its ride. */
export function useShareCard(
  ride: Ride,
): UseMutationResult<void, Error, CardCapture> {
  const {platform, session, uploadQueue} = useAppServices();
  return useMutation({
    async mutationFn({view, sizePx}) {
      const {userId} = session.getState();
      const capture = await platform.viewCapture.captureView(view, sizePx);
      const file = {...capture, name: `ride-${ride.localDate}.png`};
      await platform.sharing.shareFile(file);
      if (userId !== null) {
        await enqueueMedia(uploadQueue, platform.files, {
          id: uuid.v4(),
          rideId: ride.id,
          groupId: ride.id,
          label: `Card: ${ride.title}`,
          userId,
          file,
        });
      }
    },
  });
}

/** `data` is null while the ride has no flyover. */
export function useFlyover(rideId: string): UseQueryResult<Flyover | null> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: sharingKeys.flyover(rideId),
    queryFn: () =>
      getData(
        api.GET('/rides/{id}/flyover', {params: {path: {id: rideId}}}),
      ).catch(error => {
        if (error instanceof ApiError && error.status === 404) {
          return null;
        }
        throw error;
      }),
    // Some networks block the WebSocket that announces the progress.
    refetchInterval: ({state}) =>
      state.data?.state === 'pending' && FLYOVER_POLL_INTERVAL_MS,
  });
}

export function useRequestFlyover(
  rideId: string,
): UseMutationResult<Flyover, Error, FlyoverOptions> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      getData(
        api.PUT('/rides/{id}/flyover', {params: {path: {id: rideId}}, body}),
      ),
    onSuccess: flyover =>
      queryClient.setQueryData(sharingKeys.flyover(rideId), flyover),
  });
}

/** The cache holds one clip: the last one that was opened. */
async function loadClip(
  services: TransferServices,
  mediaId: string,
): Promise<Clip> {
  const {files} = services.platform;
  const directory = `${files.cacheDirectory}/flyovers`;
  const path = `${directory}/${mediaId}.mp4`;
  if (!(await files.exists(path))) {
    // An interrupted download must not pass for a clip.
    const partialPath = `${path}.part`;
    await files.remove(directory);
    await downloadFile(services, `/media/${mediaId}`, {path: partialPath});
    await files.move(partialPath, path);
  }
  return {path, uri: await files.getUri(path)};
}

/** The clip as a file on the phone. `reload` downloads it again. */
export function useClip(mediaId: string): {
  clip: Clip | undefined;
  error: Error | null;
  reload(): Promise<void>;
} {
  const services = useAppServices();
  const query = useQuery({
    queryKey: sharingKeys.clip(mediaId),
    queryFn: () => loadClip(services, mediaId),
    gcTime: 0,
    refetchOnMount: 'always',
    refetchOnWindowFocus: false,
  });
  return {
    // A persisted result can name a file that the system has purged since.
    clip: query.isFetchedAfterMount && query.isSuccess ? query.data : undefined,
    error: query.isFetching ? null : query.error,
    async reload() {
      if (query.data) {
        await services.platform.files.remove(query.data.path);
      }
      await services.queryClient.resetQueries({
        queryKey: sharingKeys.clip(mediaId),
      });
    },
  };
}

export function useShareClip(ride: Ride): UseMutationResult<void, Error, Clip> {
  const {sharing} = useAppServices().platform;
  return useMutation({
    mutationFn: ({path}) =>
      sharing.shareFile({
        path,
        name: `flyover-${ride.localDate}.mp4`,
        mimeType: 'video/mp4',
      }),
  });
}
