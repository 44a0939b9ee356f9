import type {FakeFileSystem} from '../../../dev/fakes/files';
import type {KeyValueStorage} from '../../../src/platform/storage';

export interface Disk {
  files: FakeFileSystem;
  storage: KeyValueStorage;
}

/** One run of the app's access to the disk. Once killed, no write starts or settles. */
export interface MountedDisk extends Disk {
  kill(): void;
  /** Lets `writeCount` writes finish, and resolves after the kill in the middle of the next. */
  killInWrite(writeCount: number): Promise<void>;
}

type Write = () => Promise<void>;

function getFirstHalf(text: string): string {
  return text.slice(0, text.length / 2);
}

/** A file's text can be cut off. Renames, removals and SQLite's writes are atomic. */
export function mountDisk({files, storage}: Disk): MountedDisk {
  let remainingWriteCount = Infinity;
  let onKill: (() => void) | undefined;

  async function runWrite(write: Write, writePart?: Write): Promise<void> {
    remainingWriteCount -= 1;
    if (remainingWriteCount >= 0) {
      return write();
    }
    if (remainingWriteCount === -1) {
      await writePart?.();
      onKill?.();
    }
    return new Promise(() => undefined);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (files.isStorageFull()) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    await storage.setItem(key, value);
  }

  return {
    files: {
      ...files,
      appendText: (path, text) =>
        runWrite(
          () => files.appendText(path, text),
          () => files.appendText(path, getFirstHalf(text)),
        ),
      writeText: (path, text) =>
        runWrite(
          () => files.writeText(path, text),
          () => files.writeText(path, getFirstHalf(text)),
        ),
      move: (source, target) => runWrite(() => files.move(source, target)),
      remove: path => runWrite(() => files.remove(path)),
    },
    storage: {
      getItem: storage.getItem,
      setItem: (key, value) => runWrite(() => setItem(key, value)),
      removeItem: key => runWrite(() => storage.removeItem(key)),
    },
    kill() {
      remainingWriteCount = -Infinity;
    },
    killInWrite(writeCount) {
      remainingWriteCount = writeCount;
      return new Promise(resolve => (onKill = resolve));
    },
  };
}
