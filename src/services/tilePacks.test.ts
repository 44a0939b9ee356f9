import {createFakePlatform} from '../../dev/testing';
import {CHUNK_SIZE_BYTES, createTilePacks} from './tilePacks';

const REGION = {
  id: 'andorra',
  name: 'Andorra',
  version: 'a1',
  sizeBytes: CHUNK_SIZE_BYTES + 10,
};

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function createHarness(platform = createFakePlatform()) {
  const downloadRange = jest.fn((_, start, end, path) =>
    platform.files.writeText(path, 'x'.repeat(end - start + 1)),
  );
  const tilePacks = createTilePacks({...platform, downloadRange});
  await flushPromises();
  return {
    platform,
    tilePacks,
    getRanges: () =>
      downloadRange.mock.calls.map(([, start, end]) => [start, end]),
    listFiles: () =>
      platform.files.listDirectory(`${platform.files.documentDirectory}/maps`),
    failSecondRange: () =>
      downloadRange
        .mockImplementationOnce(downloadRange.getMockImplementation())
        .mockRejectedValueOnce(new Error('Connection lost')),
  };
}

it('downloads a pack in consecutive ranges', async () => {
  const {tilePacks, getRanges} = await createHarness();

  await tilePacks.download(REGION);

  expect(getRanges()).toEqual([
    [0, CHUNK_SIZE_BYTES - 1],
    [CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 9],
  ]);
  expect(tilePacks.getPacks()[0].status).toBe('ready');
});

it('resumes after a restart at the last complete range', async () => {
  const {platform, tilePacks, failSecondRange} = await createHarness();
  failSecondRange();
  await tilePacks.download(REGION);

  const restarted = await createHarness(platform);
  await restarted.tilePacks.download(REGION);

  expect(restarted.getRanges()).toEqual([
    [CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 9],
  ]);
});

it('resumes when the connection returns', async () => {
  const {platform, tilePacks, failSecondRange} = await createHarness();
  failSecondRange();
  await tilePacks.download(REGION);

  platform.network.setOnline(false);
  platform.network.setOnline(true);
  await flushPromises();

  expect(tilePacks.getPacks()[0].status).toBe('ready');
});

it('requests no further range after a pause', async () => {
  const {tilePacks, getRanges} = await createHarness();
  const unsubscribe = tilePacks.subscribe(() => {
    if (tilePacks.getPacks()[0].downloadedBytes > 0) {
      unsubscribe();
      tilePacks.pause(REGION);
    }
  });

  await tilePacks.download(REGION);

  expect(getRanges()).toHaveLength(1);
});

it('keeps the old version while an update is incomplete', async () => {
  const {tilePacks, failSecondRange} = await createHarness();
  await tilePacks.download(REGION);
  failSecondRange();

  await tilePacks.download({...REGION, version: 'b2'});

  expect(tilePacks.getPacks().map(({status}) => status)).toEqual([
    'ready',
    'failed',
  ]);
});

it('replaces the old version once an update is complete', async () => {
  const {tilePacks, listFiles} = await createHarness();
  await tilePacks.download(REGION);

  await tilePacks.download({...REGION, version: 'b2'});

  expect((await listFiles()).sort()).toEqual([
    'andorra-b2.pmtiles',
    'andorra-b2.v1.json',
  ]);
});

it('removes every file of a pack', async () => {
  const {tilePacks, listFiles} = await createHarness();
  await tilePacks.download(REGION);

  await tilePacks.remove('andorra');

  expect(await listFiles()).toEqual([]);
});
