import {ApiError} from '../apiError';
import {createQueueHarness} from './__tests__/queueHarness';
import type {UploadContext} from './types';

function createError(status: number | null) {
  return new ApiError({status, code: 'test', message: 'test'});
}

function setUp() {
  const upload = jest.fn(
    async (_payload: unknown, _context: UploadContext) => {},
  );
  const removeSource = jest.fn(async (_payload: unknown) => {});
  const harness = createQueueHarness([{kind: 'note', upload, removeSource}]);
  return {
    ...harness,
    upload,
    removeSource,
    getSentPayloads: () => upload.mock.calls.map(([payload]) => payload),
    getStatuses: () => harness.getItems().map(item => item.status),
    async enqueue(
      id: string,
      {groupId = id, kind = 'note', replacesGroup = false} = {},
    ) {
      await harness
        .getQueue()
        .enqueue(
          {id, userId: 'anna', kind, groupId, label: id, payload: id},
          {replacesGroup},
        );
      await flushPromises();
    },
  };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('sending', () => {
  it('removes an item and its source after the upload', async () => {
    const test = setUp();

    await test.enqueue('a');

    expect(test.getItems()).toEqual([]);
    expect(test.removeSource).toHaveBeenCalledWith('a');
  });

  it('holds items while offline and sends them on reconnection', async () => {
    const test = setUp();
    test.setOnline(false);
    await test.enqueue('a');
    expect(test.getSentPayloads()).toEqual([]);

    test.setOnline(true);
    await flushPromises();

    expect(test.getSentPayloads()).toEqual(['a']);
  });

  it('ignores an id that is already queued', async () => {
    const test = setUp();
    test.setOnline(false);

    await test.enqueue('a');
    await test.enqueue('a');

    expect(test.getItems()).toHaveLength(1);
  });

  it.each([null, 429, 500, 503])(
    'retries with backoff after status %p',
    async status => {
      const test = setUp();
      test.upload.mockRejectedValueOnce(createError(status));
      await test.enqueue('a');
      expect(test.getStatuses()).toEqual(['pending']);

      await jest.advanceTimersByTimeAsync(2_000);

      expect(test.getSentPayloads()).toEqual(['a', 'a']);
    },
  );

  it('fails after HTTP 422 and keeps the source', async () => {
    const test = setUp();
    test.upload.mockRejectedValueOnce(createError(422));

    await test.enqueue('a');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(test.getStatuses()).toEqual(['failed']);
    expect(test.removeSource).not.toHaveBeenCalled();
  });

  it('sends a failed item again on retryGroup', async () => {
    const test = setUp();
    test.upload.mockRejectedValueOnce(createError(422));
    await test.enqueue('a');

    test.getQueue().retryGroup('a');
    await flushPromises();

    expect(test.getItems()).toEqual([]);
  });

  it('fails an item whose kind has no handler', async () => {
    const test = setUp();

    await test.enqueue('a', {kind: 'unknown'});

    expect(test.getStatuses()).toEqual(['failed']);
  });
});

describe('groups', () => {
  it('holds back the successors of a failed item', async () => {
    const test = setUp();
    test.upload.mockRejectedValueOnce(createError(422));

    await test.enqueue('a', {groupId: 'group'});
    await test.enqueue('b', {groupId: 'group'});

    expect(test.getSentPayloads()).toEqual(['a']);
  });

  it.each([422, 503])(
    'sends other groups after HTTP %i in one',
    async status => {
      const test = setUp();
      test.upload.mockRejectedValueOnce(createError(status));

      await test.enqueue('a');
      await test.enqueue('b');

      expect(test.getItems().map(item => item.id)).toEqual(['a']);
    },
  );

  it('discards the earlier items of a replaced group', async () => {
    const test = setUp();
    test.setOnline(false);
    await test.enqueue('a', {groupId: 'group'});

    await test.enqueue('b', {groupId: 'group', replacesGroup: true});

    expect(test.getItems().map(item => item.id)).toEqual(['b']);
    expect(test.removeSource).toHaveBeenCalledWith('a');
  });
});

describe('accounts', () => {
  it('waits for a new token after HTTP 401', async () => {
    const test = setUp();
    test.upload.mockRejectedValueOnce(createError(401));
    await test.enqueue('a');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(test.getSentPayloads()).toEqual(['a']);

    test.signIn('anna');
    await flushPromises();

    expect(test.getItems()).toEqual([]);
  });

  it('never sends an item as another user', async () => {
    const test = setUp();
    test.signIn('ben');

    await test.enqueue('a');

    expect(test.getSentPayloads()).toEqual([]);
    expect(test.getStatuses()).toEqual(['pending']);
  });

  it('cancels a running upload when the user changes', async () => {
    const test = setUp();
    test.upload.mockImplementationOnce(async (_payload, context) => {
      test.signIn('ben');
      context.throwIfCancelled();
    });

    await test.enqueue('a');

    expect(test.getStatuses()).toEqual(['pending']);
  });
});

describe('storage', () => {
  it('sends an item again that was uploading at a restart', async () => {
    const test = setUp();
    test.upload.mockReturnValueOnce(new Promise(() => {}));
    await test.enqueue('a');
    await test.enqueue('b');

    test.restart();
    await flushPromises();

    expect(test.getSentPayloads()).toEqual(['a', 'a', 'b']);
  });

  it('rejects enqueue when the write fails', async () => {
    const test = setUp();
    jest.spyOn(test.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await expect(test.enqueue('a')).rejects.toThrow('ENOSPC');
    expect(test.getItems()).toEqual([]);
  });

  it('keeps the stored items after a failed read', async () => {
    const test = setUp();
    test.setOnline(false);
    await test.enqueue('a');
    jest.spyOn(test.storage, 'getItem').mockRejectedValueOnce(new Error('EIO'));
    test.restart();

    await test.enqueue('b');

    expect(test.getItems().map(item => item.id)).toEqual(['a', 'b']);
  });

  it('does not overwrite a queue of an unknown version', async () => {
    const test = setUp();
    await test.storage.setItem('uploads', '{"version":2,"items":[]}');
    test.restart();

    await expect(test.enqueue('a')).rejects.toThrow('version must be 1, got 2');
  });
});
