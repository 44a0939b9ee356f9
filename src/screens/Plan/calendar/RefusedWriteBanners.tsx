import type {ReactElement} from 'react';
import {Banner, Button, Card, Row} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {selectSessionUploads} from '../../../services/uploads/sessionUploads';
import {useUploads} from '../../../services/uploads/useUploads';

/** The queued edits that the server refused. Each stays on the phone until it is undone. */
export function RefusedWriteBanners(): ReactElement[] {
  const {uploadQueue} = useAppServices();
  return selectSessionUploads(useUploads())
    .filter(({status}) => status === 'failed')
    .map(({id, groupId, payload, errorText}) => (
      <Card key={id}>
        <Banner
          tone="error"
          message={`Your change to “${payload.session.title}” wasn’t saved. ${errorText}`}
        />
        <Row justify="flex-end">
          <Button
            label="Undo change"
            variant="plain"
            size="small"
            onPress={() => void uploadQueue.discard(item => item.id === id)}
          />
          <Button
            label="Retry"
            variant="secondary"
            size="small"
            onPress={() => uploadQueue.retryGroup(groupId)}
          />
        </Row>
      </Card>
    ));
}
