import type {FilePicker} from '../../src/platform/files';
import {type FileContent, writeCacheFile} from './cacheFile';
import type {FakeFileSystem} from './files';

export interface FakeFilePicker extends FilePicker {
  /** Sets the files that the next `pickFiles` returns; otherwise it is cancelled. */
  setSelection(selection: FileContent[]): void;
}

export function createFakeFilePicker(files: FakeFileSystem): FakeFilePicker {
  let selection: FileContent[] = [];
  return {
    pickFiles({allowMultiple}) {
      const contents = allowMultiple ? selection : selection.slice(0, 1);
      selection = [];
      return Promise.all(
        contents.map(content => writeCacheFile(files, content)),
      );
    },
    setSelection(nextSelection) {
      selection = nextSelection;
    },
  };
}
