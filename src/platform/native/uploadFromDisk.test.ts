import {uploadFiles} from '@dr.pogodin/react-native-fs';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import type {FileSystem, UploadRequest} from '../files';
import {uploadFromDisk} from './uploadFromDisk';

jest.mock('@dr.pogodin/react-native-fs', () => ({uploadFiles: jest.fn()}));

const JOB_ID = 7;
const ACCEPTED = {statusCode: 202, body: '{}'};

let files: FileSystem;
let request: UploadRequest;

/** `respond` gets the library's options once `uploadFiles` has returned. */
function mockUploadJob(
  respond: (options: Parameters<typeof uploadFiles>[0]) => Promise<object>,
) {
  jest.mocked(uploadFiles).mockImplementation(options => ({
    jobId: JOB_ID,
    promise: Promise.resolve(options).then(respond),
  }));
}

beforeEach(async () => {
  files = createFakePlatform().files;
  const path = `${files.cacheDirectory}/picked`;
  await files.writeText(path, 'archive');
  request = {
    url: 'https://api.example.test/rides/imports',
    headers: {},
    file: {path, name: 'My "rides".zip', mimeType: 'application/zip'},
    fields: {id: '42'},
    onProgress: jest.fn(),
  };
});

it('sends a multipart body with the fields and the file', async () => {
  let form = new FormData();
  mockUploadJob(async ({files: [{filepath, filetype}]}) => {
    form = await new Response(await files.readText(filepath), {
      headers: {'Content-Type': filetype},
    }).formData();
    return ACCEPTED;
  });

  await uploadFromDisk(files, request);

  expect(form.get('id')).toBe('42');
  expect(await form.get('file').text()).toBe('archive');
  expect(decodeURIComponent(form.get('file').name)).toBe('My "rides".zip');
});

it('resolves with an error status', async () => {
  const result = {statusCode: 413, body: 'Too large'};
  mockUploadJob(() => Promise.reject(Object.assign(new Error(), {result})));

  expect(await uploadFromDisk(files, request)).toEqual({
    status: 413,
    body: 'Too large',
  });
});

it('rejects when the job ends without a status', async () => {
  mockUploadJob(async () => ({body: ''}));

  await expect(uploadFromDisk(files, request)).rejects.toThrow('network error');
});

it('reports the progress of its own job only', async () => {
  mockUploadJob(async ({progress}) => {
    progress?.({jobId: 1, totalBytesSent: 9, totalBytesExpectedToSend: 10});
    progress?.({
      jobId: JOB_ID,
      totalBytesSent: 5,
      totalBytesExpectedToSend: 10,
    });
    return ACCEPTED;
  });

  await uploadFromDisk(files, request);

  expect(jest.mocked(request.onProgress)?.mock.calls).toEqual([[0.5]]);
});

it('removes the body after a failure', async () => {
  mockUploadJob(() => Promise.reject(new Error('Cannot open the file')));

  await expect(uploadFromDisk(files, request)).rejects.toThrow('Cannot open');

  expect(await files.listDirectory(`${files.cacheDirectory}/uploads`)).toEqual(
    [],
  );
});
