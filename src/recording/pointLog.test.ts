import {createFakeFileSystem} from '../../dev/fakes/files';
import {PROFILE} from './__tests__/recorderHarness';
import {createLogWriter, type LogEntry, readOpenLogs} from './pointLog';

const HEADER = {
  id: 'ride-1',
  userId: 'user-1',
  startMs: 0,
  profile: PROFILE,
  options: {},
};
const LOG_PATH = '/documents/rides/recording/ride-1.jsonl';

function createLap(timestampMs: number): LogEntry {
  return {kind: 'event', event: {type: 'lap', timestampMs}};
}

async function createLog() {
  const files = createFakeFileSystem();
  const writer = createLogWriter(files, HEADER);
  writer.append(createLap(1));
  await writer.flush();
  const readLog = async () => (await readOpenLogs(files, 'user-1'))[0]!;
  return {files, writer, readLog};
}

it('reads a log in format version 1', async () => {
  const files = createFakeFileSystem();
  await files.writeText(
    LOG_PATH,
    `\n[0,{"kind":"header","version":1,"header":${JSON.stringify(HEADER)}}]` +
      '\n[1,{"kind":"event","event":{"type":"lap","timestampMs":1}}]',
  );

  expect(await readOpenLogs(files, 'user-1')).toEqual([
    {header: HEADER, entries: [createLap(1)], nextSequence: 2},
  ]);
});

it('continues a log whose last line is torn', async () => {
  const {files, readLog} = await createLog();
  await files.appendText(LOG_PATH, '\n[2,{"kind":"ev');

  const writer = createLogWriter(files, HEADER, (await readLog()).nextSequence);
  writer.append(createLap(2));
  await writer.flush();

  expect((await readLog()).entries).toEqual([createLap(1), createLap(2)]);
});

it('reads each entry once after a partial write was retried', async () => {
  const {files, writer, readLog} = await createLog();
  const {appendText} = files;
  jest.spyOn(files, 'appendText').mockImplementationOnce(async (path, text) => {
    await appendText(path, text.slice(0, -10));
    throw new Error('ENOSPC');
  });
  writer.append(createLap(2));
  writer.append(createLap(3));

  await expect(writer.flush()).rejects.toThrow('ENOSPC');
  await writer.flush();

  expect((await readLog()).entries).toEqual([1, 2, 3].map(createLap));
});

it('ignores a log whose header is torn', async () => {
  const files = createFakeFileSystem();
  await files.writeText(LOG_PATH, '\n[0,{"kind":"hea');

  expect(await readOpenLogs(files, 'user-1')).toEqual([]);
});

it('returns the readable logs when another is unreadable', async () => {
  const {files} = await createLog();
  await files.writeText(LOG_PATH.replace('ride-1', 'ride-0'), '');
  const {readText} = files;
  files.readText = path =>
    path === LOG_PATH ? readText(path) : Promise.reject(new Error('EIO'));

  expect(await readOpenLogs(files, 'user-1')).toHaveLength(1);
});
