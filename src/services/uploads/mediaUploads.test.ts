import {waitFor} from '@testing-library/react-native';
import {createTestApp} from '../../../dev/testing';
import {enqueueMedia, getQueuedMediaPath} from './mediaUploads';

async function createHarness(status: number) {
  const {
    platform: {files},
    services,
  } = await createTestApp();
  const file = {
    path: `${files.cacheDirectory}/card.png`,
    name: 'card.png',
    mimeType: 'image/png',
  };
  await files.writeText(file.path, 'pixels');
  const userId = services.session.getState().userId!;
  return {
    files,
    file,
    services,
    upload: jest.spyOn(files, 'upload').mockResolvedValue({status, body: '{}'}),
    enqueue: () =>
      enqueueMedia(services.uploadQueue, files, {
        id: 'media-1',
        rideId: 'ride-1',
        groupId: 'ride-1',
        label: 'Ride card',
        userId,
        file,
      }),
  };
}

it('sends the client id and the ride id with the file', async () => {
  const {enqueue, upload} = await createHarness(201);

  await enqueue();

  expect(upload).toHaveBeenCalledWith(
    expect.objectContaining({fields: {id: 'media-1', rideId: 'ride-1'}}),
  );
});

it('deletes the file once it is uploaded', async () => {
  const {enqueue, files} = await createHarness(201);

  await enqueue();

  await waitFor(async () =>
    expect(await files.exists(getQueuedMediaPath(files, 'media-1'))).toBe(
      false,
    ),
  );
});

it.each([
  [503, 'pending'],
  [415, 'failed'],
])('keeps the item after HTTP %d as %s', async (httpStatus, status) => {
  const {enqueue, services} = await createHarness(httpStatus);

  await enqueue();

  await waitFor(() =>
    expect(services.store.getState().uploads.items).toMatchObject([{status}]),
  );
});

it('leaves the file in place when the queue cannot be written', async () => {
  const {enqueue, files, file, services} = await createHarness(201);
  jest
    .spyOn(services.uploadQueue, 'enqueue')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(enqueue()).rejects.toThrow('ENOSPC');

  expect(await files.exists(file.path)).toBe(true);
});
