import {uploadForm} from './uploadForm';

function startUpload() {
  const request = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(() => request.onabort()),
  };
  global.XMLHttpRequest = jest.fn(() => request);
  const result = uploadForm({
    url: 'https://api.example.test/media',
    headers: {},
    file: {
      path: '/cache/export.zip',
      name: 'export.zip',
      mimeType: 'application/zip',
    },
  });
  return {request, result};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects after two minutes without progress', async () => {
  const {result} = startUpload();

  jest.advanceTimersByTime(120_000);

  await expect(result).rejects.toThrow('no progress');
});

it('keeps a slow upload alive while it makes progress', () => {
  const {request} = startUpload();

  for (let minute = 1; minute <= 30; minute++) {
    jest.advanceTimersByTime(60_000);
    request.upload.onprogress({loaded: minute, total: 30});
  }

  expect(request.abort).not.toHaveBeenCalled();
});
