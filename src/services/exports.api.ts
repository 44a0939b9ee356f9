import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {formatIsoDate} from '../utils/format';
import {getData, type Schemas} from './apiClient';
import {downloadFile} from './fileTransfer';

export type AccountExport = Schemas['Export'];

const EXPORTS_KEY = ['exports'];
const PROGRESS_INTERVAL_MS = 2000;

export function useLatestExport(): UseQueryResult<AccountExport | null> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: EXPORTS_KEY,
    queryFn: async () => (await getData(api.GET('/exports'))).items[0] ?? null,
    refetchInterval: ({state}) =>
      state.data?.state === 'pending' && PROGRESS_INTERVAL_MS,
  });
}

export function useCreateExport(): UseMutationResult<unknown, Error, void> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.POST('/exports'),
    onSuccess: () => queryClient.invalidateQueries({queryKey: EXPORTS_KEY}),
  });
}

/** Downloads a complete export and opens the share sheet. */
export function useShareExport(
  onProgress: (fraction: number) => void,
): UseMutationResult<void, Error, AccountExport> {
  const services = useAppServices();
  const {files, sharing} = services.platform;
  return useMutation({
    async mutationFn({createdAt, mediaId}) {
      const directory = `${files.cacheDirectory}/exports`;
      const name = `chainring-${formatIsoDate(new Date(createdAt))}.zip`;
      const path = `${directory}/${name}`;
      onProgress(0);
      await files.remove(directory);
      await downloadFile(services, `/media/${mediaId}`, {path, onProgress});
      await sharing.shareFile({path, name, mimeType: 'application/zip'});
    },
  });
}
