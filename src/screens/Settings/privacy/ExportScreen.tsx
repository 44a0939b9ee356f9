import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  ProgressBar,
  QueryView,
  ScreenLayout,
} from '../../../components';
import {ApiError, getErrorText} from '../../../services/apiError';
import {
  type AccountExport,
  useCreateExport,
  useLatestExport,
  useShareExport,
} from '../../../services/exports.api';
import {formatDay, formatDayAndTime} from '../../../utils/format';
import {formatSize} from '../../Routes/offlineMaps/packText';
import {useQueuedGroups} from '../SyncQueueScreen';

/** Anything smaller would be shown as 0.0 MB. */
const MIN_SHOWN_SIZE_BYTES = 100_000;
const SAVE_ERROR_TEXT =
  'The file couldn’t be saved. Free up some space and try again.';

function ExportStatus({
  accountExport,
}: {
  accountExport: AccountExport | null;
}): ReactElement {
  const [downloadFraction, setDownloadFraction] = useState(0);
  const creation = useCreateExport();
  const sharing = useShareExport(setDownloadFraction);
  const startAction = {onPress: creation.mutate, isLoading: creation.isPending};
  const error = creation.error ?? sharing.error;
  const errorBanner = error && (
    <Banner
      tone="error"
      message={
        error instanceof ApiError ? getErrorText(error) : SAVE_ERROR_TEXT
      }
    />
  );

  switch (accountExport?.state) {
    case undefined:
      return (
        <EmptyState
          icon="folder-zip-outline"
          title="Take your data with you"
          message="One ZIP file with everything in your account."
          action={{label: 'Create export', ...startAction}}>
          {errorBanner}
        </EmptyState>
      );
    case 'pending':
      return (
        <EmptyState
          icon="timer-sand"
          title="Packing your data"
          message="Years of rides take a few minutes. You can close the app meanwhile.">
          <ProgressBar label="Export" fraction={accountExport.progress} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="The export didn’t finish"
          message="Nothing was lost from your account."
          action={{label: 'Try again', ...startAction}}>
          {errorBanner}
        </EmptyState>
      );
    case 'complete': {
      const {createdAt, expiresAt, sizeBytes} = accountExport;
      return (
        <EmptyState
          icon="check-decagram"
          tone="success"
          title="Your export is ready"
          message={`${formatDayAndTime(new Date(createdAt))} · ${formatSize(Math.max(sizeBytes ?? 0, MIN_SHOWN_SIZE_BYTES))}\nAvailable until ${formatDay(new Date(expiresAt))}`}
          action={{
            label: 'Save or share',
            icon: 'share-variant',
            isLoading: sharing.isPending,
            onPress: () => sharing.mutate(accountExport),
          }}>
          {sharing.isPending ? (
            <ProgressBar label="Download" fraction={downloadFraction} />
          ) : (
            <Button
              label="Create a new export"
              variant="plain"
              {...startAction}
            />
          )}
          {errorBanner}
        </EmptyState>
      );
    }
  }
}

export function ExportScreen(): ReactElement {
  const query = useLatestExport();
  const hasUnsyncedData = useQueuedGroups().length > 0;
  return (
    <ScreenLayout title="Export your data" onRefresh={query.refetch}>
      <QueryView query={query}>
        {accountExport => <ExportStatus accountExport={accountExport} />}
      </QueryView>
      {hasUnsyncedData && (
        <Banner
          tone="warning"
          message="What is still in the sync queue won’t be in the export."
        />
      )}
      <Card title="What’s inside">
        <ListRow
          icon="bike"
          tone="neutral"
          title="Every ride"
          subtitle="As GPX or TCX files. Import the ZIP to get them back."
        />
        <ListRow
          icon="image-outline"
          tone="neutral"
          title="Photos and clips"
          subtitle="At the size they are stored."
        />
        <ListRow
          icon="code-json"
          tone="neutral"
          title="Everything else"
          subtitle="Profile, sleep, plan, meals, routes, coach chat and lights, as JSON."
        />
      </Card>
    </ScreenLayout>
  );
}
