import type {FileSystem} from '../platform/files';
import type {NetworkStatus} from '../platform/network';
import type {Unsubscribe} from '../platform/types';
import {createEmitter} from '../utils/emitter';
import {createTaskQueue} from '../utils/taskQueue';
import type {Schemas} from './apiClient';

export const CHUNK_SIZE_BYTES = 4 * 1024 * 1024;
/** A new format needs a new suffix, and must still read this one. */
const MANIFEST_SUFFIX = '.v1.json';

export type Region = Schemas['Region'];

export interface TilePack {
  region: Region;
  status: 'downloading' | 'paused' | 'failed' | 'ready';
  downloadedBytes: number;
  /** The cause of `failed`. */
  error?: unknown;
  /** The map source of a `ready` pack. */
  tilesUrl?: string;
}

export interface TilePacks {
  /** Returns the same array until the listeners are notified. */
  getPacks(): readonly TilePack[];
  subscribe(listener: () => void): Unsubscribe;
  /** Starts or resumes. Once complete, the pack replaces the region's other versions. */
  download(region: Region): Promise<void>;
  pause(region: Region): void;
  /** Removes every version of the region. */
  remove(regionId: string): Promise<void>;
  dispose(): void;
}

interface TilePackDependencies {
  files: FileSystem;
  network: NetworkStatus;
  /** Writes the bytes from `start` to `end`, inclusive, of the region's pack to `path`. */
  downloadRange(
    region: Region,
    start: number,
    end: number,
    path: string,
  ): Promise<void>;
}

export function findPack(
  packs: readonly TilePack[],
  region: Region,
): TilePack | undefined {
  return packs.find(pack => getKey(pack.region) === getKey(region));
}

/** A pack is fetched in ranges and appended to a partial file, whose size is where it resumes. */
export function createTilePacks({
  files,
  network,
  downloadRange,
}: TilePackDependencies): TilePacks {
  const directory = `${files.documentDirectory}/maps`;
  const emitter = createEmitter();
  let packs: readonly TilePack[] = [];
  // File operations run one at a time, so that none sees another's half-written files.
  const enqueueTask = createTaskQueue();

  const getPath = (region: Region, suffix: string) =>
    `${directory}/${getKey(region)}${suffix}`;

  function setPacks(nextPacks: readonly TilePack[]) {
    packs = nextPacks;
    emitter.emit();
  }

  function updatePack(region: Region, changes: Partial<TilePack>) {
    const pack = findPack(packs, region);
    setPacks(
      packs.map(other => (other === pack ? {...pack, ...changes} : other)),
    );
  }

  async function getPartialSizeBytes(region: Region): Promise<number> {
    const path = getPath(region, '.part');
    return (await files.exists(path)) ? files.getSizeBytes(path) : 0;
  }

  async function readPack(region: Region): Promise<TilePack> {
    const path = getPath(region, '.pmtiles');
    return (await files.exists(path))
      ? {
          region,
          status: 'ready',
          downloadedBytes: region.sizeBytes,
          tilesUrl: `pmtiles://${await files.getUri(path)}`,
        }
      : {
          region,
          status: 'paused',
          downloadedBytes: await getPartialSizeBytes(region),
        };
  }

  async function removePacks(isRemoved: (pack: TilePack) => boolean) {
    const removedPacks = packs.filter(isRemoved);
    setPacks(packs.filter(pack => !isRemoved(pack)));
    for (const {region} of removedPacks) {
      for (const suffix of ['.pmtiles', '.part', '.chunk', MANIFEST_SUFFIX]) {
        await files.remove(getPath(region, suffix));
      }
    }
  }

  async function downloadNextChunk(region: Region) {
    if (findPack(packs, region)?.status !== 'downloading') {
      return;
    }
    const [chunkPath, partialPath] = [
      getPath(region, '.chunk'),
      getPath(region, '.part'),
    ];
    const start = await getPartialSizeBytes(region);
    if (start === 0) {
      await files.writeText(
        getPath(region, MANIFEST_SUFFIX),
        JSON.stringify(region),
      );
    }
    if (start < region.sizeBytes) {
      const end = Math.min(start + CHUNK_SIZE_BYTES, region.sizeBytes) - 1;
      await downloadRange(region, start, end, chunkPath);
      await files.appendFile(chunkPath, partialPath);
      await files.remove(chunkPath);
      updatePack(region, {downloadedBytes: end + 1});
    } else {
      await files.move(partialPath, getPath(region, '.pmtiles'));
      updatePack(region, await readPack(region));
      await removePacks(
        pack =>
          pack.region.id === region.id &&
          pack.region.version !== region.version,
      );
    }
  }

  async function download(region: Region) {
    const pack = findPack(packs, region);
    if (pack === undefined) {
      setPacks([...packs, {region, status: 'downloading', downloadedBytes: 0}]);
    } else if (pack.status === 'paused' || pack.status === 'failed') {
      updatePack(region, {status: 'downloading'});
    }
    try {
      while (findPack(packs, region)?.status === 'downloading') {
        await enqueueTask(() => downloadNextChunk(region));
      }
    } catch (error) {
      updatePack(region, {status: 'failed', error});
    }
  }

  async function restorePack(manifestName: string) {
    const pack = await readPack(
      JSON.parse(await files.readText(`${directory}/${manifestName}`)),
    );
    if (findPack(packs, pack.region) === undefined) {
      setPacks([...packs, pack]);
    }
  }

  void enqueueTask(async () => {
    const names = await files.listDirectory(directory);
    // A pack whose manifest is unreadable is offered for download again.
    await Promise.allSettled(
      names.filter(name => name.endsWith(MANIFEST_SUFFIX)).map(restorePack),
    );
  });

  return {
    getPacks: () => packs,
    subscribe: emitter.subscribe,
    download,
    pause: region => updatePack(region, {status: 'paused'}),
    remove: regionId =>
      enqueueTask(() => removePacks(pack => pack.region.id === regionId)),
    dispose: network.subscribe(isOnline => {
      for (const {region, status} of packs) {
        if (isOnline && status === 'failed') {
          void download(region);
        }
      }
    }),
  };
}

function getKey({id, version}: Region): string {
  return `${id}-${version}`;
}
