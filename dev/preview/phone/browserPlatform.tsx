import {toBlob} from 'html-to-image';
import {createStore, del, entries, set} from 'idb-keyval';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import type {VideoViewProps, ViewCapture} from '../../../src/platform/sharing';
import type {KeyValueStorage} from '../../../src/platform/storage';
import {
  type FileContent,
  readFileContent,
  writeCacheFile,
} from '../../fakes/cacheFile';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../fakes/createFakePlatform';
import {createFakeFilePicker} from '../../fakes/filePicker';
import {
  type Bytes,
  createFakeFileSystem,
  type FakeFileSystem,
} from '../../fakes/files';
import type {FakeNetwork} from '../../fakes/network';
import {browserMapRenderer} from '../../map';

const VIDEO_STYLE = {width: '100%', height: '100%'};

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

async function loadFileSystem(): Promise<FakeFileSystem> {
  const store = createStore('phone', 'files');
  return createFakeFileSystem({
    initialFiles: new Map(await entries<string, Bytes[]>(store)),
    persistFile: (path, chunks) =>
      chunks === null ? del(path, store) : set(path, chunks, store),
  });
}

async function showFileDialog(allowMultiple: boolean): Promise<FileContent[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = allowMultiple;
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], readFileContent));
}

function createViewCapture(files: FakeFileSystem): ViewCapture {
  return {
    async captureView(view, {width, height}) {
      // In react-native-web, the ref of a View is its DOM element.
      const blob = await toBlob(view as unknown as HTMLElement, {
        canvasWidth: width,
        canvasHeight: height,
        pixelRatio: 1,
      });
      if (blob === null) {
        throw new Error(`Cannot capture the view at ${width}x${height} pixels`);
      }
      const file = new File([blob], 'capture.png', {type: 'image/png'});
      return writeCacheFile(files, await readFileContent(file));
    },
  };
}

function BrowserVideoView({uri, isPaused, onError, style}: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // `pause` rejects a pending `play`; a decoding failure reaches `onError`.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused, uri]);
  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        loop
        muted
        onError={onError}
        style={VIDEO_STYLE}
      />
    </View>
  );
}

/** Stored data survives a reload, so a reload is a killed and restarted app. */
export async function createBrowserPlatform(
  network: FakeNetwork,
): Promise<FakePlatform> {
  const files = await loadFileSystem();
  return createFakePlatform({
    filePicker: createFakeFilePicker(files, showFileDialog),
    files,
    map: browserMapRenderer,
    network,
    secureStorage: createLocalStorage('secure:'),
    storage: createLocalStorage('storage:'),
    VideoView: BrowserVideoView,
    viewCapture: createViewCapture(files),
  });
}
