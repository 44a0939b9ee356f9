import * as nativeFileSystem from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {files} from './files';
import {uploadFromDisk} from './uploadFromDisk';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  appendFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('./uploadForm');
jest.mock('./uploadFromDisk');

const fs = jest.mocked(nativeFileSystem);

beforeEach(() => jest.resetAllMocks());

it('creates the parent directory when it appends text', async () => {
  await files.appendText('/rides/1/points.log', 'text');

  expect(fs.mkdir).toHaveBeenCalledWith('/rides/1');
});

it('lists a missing directory as empty', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await files.listDirectory('/missing')).toEqual([]);
});

it('appends a file in chunks of 1 MiB', async () => {
  fs.stat.mockResolvedValue({size: 2_097_153});

  await files.appendFile('/source', '/target');

  expect(fs.read.mock.calls.map(call => call[2])).toEqual([
    0, 1_048_576, 2_097_152,
  ]);
});

it.each(['ios', 'android'] as const)(
  'replaces a small file on %s without removing it first',
  async os => {
    Platform.OS = os;
    fs.exists.mockResolvedValue(true);
    fs.stat.mockResolvedValue({size: 100});

    await files.move('/source', '/target');

    expect(fs.unlink).not.toHaveBeenCalledWith('/target');
  },
);

it('percent-encodes a path in its URI', async () => {
  expect(await files.getUri('/cache/ride #1.fit')).toBe(
    'file:///cache/ride%20%231.fit',
  );
});

it.each([
  ['ios', 1e9, 1],
  ['ios', 1e6, 0],
  ['android', 1e9, 0],
] as const)(
  'on %s, an upload of %d bytes writes %d request bodies to disk',
  async (os, size, expectedCount) => {
    Platform.OS = os;
    fs.stat.mockResolvedValue({size});

    await files.upload({
      url: 'https://api.example.test/rides/imports',
      headers: {},
      file: {
        path: '/export.zip',
        name: 'export.zip',
        mimeType: 'application/zip',
      },
    });

    expect(uploadFromDisk).toHaveBeenCalledTimes(expectedCount);
  },
);

it('rejects a broken download that iOS could resume', async () => {
  fs.downloadFile.mockImplementation(({resumable}) => {
    resumable?.({jobId: 1});
    return {jobId: 1, promise: new Promise(() => {})};
  });

  await expect(
    files.download({
      url: 'https://api.example.test/media/1',
      headers: {},
      path: '/clip',
    }),
  ).rejects.toThrow('network error');
});
