import type {ReactElement} from 'react';
import {Button, Card, IconButton, ListRow, ProgressBar} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ApiError, getErrorText} from '../../services/apiError';
import {type ImportUpload, MAX_IMPORT_GB} from '../../services/importUploader';

export function UploadCard({upload}: {upload: ImportUpload}): ReactElement {
  const {importUploader} = useAppServices();
  const isOnline = useIsOnline();
  const {file, state, percent, error} = upload;

  if (state === 'uploading') {
    return (
      <Card>
        <ListRow
          icon="cloud-upload-outline"
          title={file.name}
          subtitle={`Uploading, ${percent}% · Keep Chainring open`}
        />
        <ProgressBar
          label={`Uploading ${file.name}`}
          fraction={percent / 100}
        />
      </Card>
    );
  }
  const removeButton = (
    <IconButton
      icon="close"
      variant="plain"
      label={`Remove ${file.name}`}
      onPress={() => importUploader.removeUpload(file)}
    />
  );
  if (state === 'waiting') {
    return (
      <Card>
        <ListRow
          icon={isOnline ? 'clock-outline' : 'cloud-off-outline'}
          tone="neutral"
          title={file.name}
          subtitle={
            isOnline ? 'Waiting to upload' : 'Uploads when you’re back online'
          }
          accessory={removeButton}
        />
      </Card>
    );
  }
  const isTooLarge = error instanceof ApiError && error.status === 413;
  return (
    <Card>
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title={file.name}
        subtitle={
          isTooLarge
            ? `This file is over ${MAX_IMPORT_GB} GB. Zip only its activities folder, without the photos.`
            : getErrorText(error)
        }
        accessory={removeButton}
      />
      {!isTooLarge && (
        <Button
          label="Retry upload"
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => importUploader.retryUpload(file)}
        />
      )}
    </Card>
  );
}
