import type {FilePicker} from '../../src/platform/files';
import {type FileContent, writeCacheFile} from './cacheFile';
import type {FakeFileSystem} from './files';

export interface FakeFilePicker extends FilePicker {
  /** Sets the files that the next `pickFiles` returns without a dialog. */
  setSelection(selection: FileContent[]): void;
}

/** The default `showDialog` is cancelled at once. */
export function createFakeFilePicker(
  files: FakeFileSystem,
  showDialog = async (_allowMultiple: boolean): Promise<FileContent[]> => [],
): FakeFilePicker {
  let selection: FileContent[] | null = null;
  return {
    async pickFiles({allowMultiple}) {
      const contents = selection ?? (await showDialog(allowMultiple));
      selection = null;
      return Promise.all(
        contents.map(content => writeCacheFile(files, content)),
      );
    },
    setSelection(nextSelection) {
      selection = nextSelection;
    },
  };
}
