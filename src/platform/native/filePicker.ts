import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {FilePicker} from '../files';
import type {LocalFile} from '../types';
import {convertUriToPath} from './fileUri';

async function copyToCache(
  pickedFile: DocumentPickerResponse,
): Promise<LocalFile> {
  const name = pickedFile.name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{uri: pickedFile.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${name}: ${copy.copyError}`);
  }
  return {
    path: convertUriToPath(copy.localUri),
    name,
    mimeType: pickedFile.type ?? 'application/octet-stream',
  };
}

export const filePicker: FilePicker = {
  async pickFiles({allowMultiple}) {
    try {
      // No type filter: neither system has a registered type for FIT files.
      const pickedFiles = await pick({allowMultiSelection: allowMultiple});
      return await Promise.all(pickedFiles.map(copyToCache));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
