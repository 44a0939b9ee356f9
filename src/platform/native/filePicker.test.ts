import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: (error: object) => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));

const OPTIONS = {allowMultiple: false};

beforeEach(() => {
  jest
    .mocked(pick)
    .mockResolvedValue([
      {uri: 'content://1', name: 'Zürich 1.fit', type: null},
    ]);
});

it('returns the decoded path of the local copy', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'success', localUri: 'file:///cache/Z%C3%BCrich%201.fit'},
    ]);

  expect(await filePicker.pickFiles(OPTIONS)).toEqual([
    {
      path: '/cache/Zürich 1.fit',
      name: 'Zürich 1.fit',
      mimeType: 'application/octet-stream',
    },
  ]);
});

it('returns no files when cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickFiles(OPTIONS)).toEqual([]);
});

it('names the file and the cause when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(filePicker.pickFiles(OPTIONS)).rejects.toThrow(
    'Cannot copy Zürich 1.fit: ENOSPC',
  );
});
