import {type ReactElement, useState} from 'react';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  EmptyState,
  ListRow,
  Row,
  ScreenLayout,
  Text,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {UploadItem} from '../../services/uploads/types';
import {useSyncNow, useUploads} from '../../services/uploads/useUploads';

/** The oldest item of each group, which the others wait for. */
export function useQueuedGroups(): UploadItem[] {
  const firstItems = new Map<string, UploadItem>();
  for (const item of useUploads()) {
    firstItems.set(item.groupId, firstItems.get(item.groupId) ?? item);
  }
  return [...firstItems.values()];
}

function getWaitingText({delayText}: UploadItem, isOnline: boolean): string {
  return isOnline
    ? (delayText ?? 'Waiting to upload')
    : 'Waiting for a connection';
}

function FailedUpload({item}: {item: UploadItem}): ReactElement {
  const {uploadQueue} = useAppServices();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {groupId, label, userId} = item;
  return (
    <>
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title={label}
        subtitle={item.errorText ?? undefined}
      />
      <Row gap="sm">
        <Column isFlexible>
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${label}`}
            variant="secondary"
            size="small"
            onPress={() => uploadQueue.retryGroup(groupId)}
          />
        </Column>
        <Column isFlexible>
          <Button
            label="Discard"
            accessibilityLabel={`Discard ${label}`}
            variant="destructive"
            size="small"
            onPress={() => setIsDiscarding(true)}
          />
        </Column>
      </Row>
      <ConfirmSheet
        isVisible={isDiscarding}
        title="Discard for good?"
        message={`“${label}” is only on this phone. It will never reach your account.`}
        confirmLabel="Yes, discard"
        onConfirm={() =>
          uploadQueue.discard(
            other => other.userId === userId && other.groupId === groupId,
          )
        }
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}

export function SyncQueueScreen(): ReactElement {
  const groups = useQueuedGroups();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();
  return (
    <ScreenLayout title="Sync queue" onRefresh={syncNow}>
      {groups.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title="Everything is synced"
          message="What you record without a connection waits here, and uploads by itself."
        />
      ) : (
        <Card title="Only on this phone">
          <Text color="textMuted">
            These are safe here until they reach your account.
          </Text>
          {groups.map(item =>
            item.status === 'failed' ? (
              <FailedUpload key={item.id} item={item} />
            ) : (
              <ListRow
                key={item.id}
                icon="cloud-upload-outline"
                title={item.label}
                subtitle={
                  item.status === 'uploading'
                    ? 'Uploading…'
                    : getWaitingText(item, isOnline)
                }
              />
            ),
          )}
          {isOnline && (
            <Button label="Sync now" icon="sync" onPress={syncNow} />
          )}
        </Card>
      )}
    </ScreenLayout>
  );
}
