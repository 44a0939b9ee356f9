import type {FileSystem} from '../platform/files';
import {createTaskQueue} from '../utils/taskQueue';
import type {Schemas} from './apiClient';
import type {Session} from './session';

/** A new format needs a new suffix; files with any other are downloaded again. */
const FILE_SUFFIX = '.v1.json';

type Route = Schemas['Route'];
type RouteVersion = Pick<Route, 'id' | 'updatedAt'>;

/** The signed-in user's saved routes, one file each, because the query cache has a size limit. */
export interface RouteFiles {
  /** Makes the files match `versions`. Never rejects; the next call repeats what failed. */
  sync(versions: RouteVersion[]): Promise<void>;
  read(routeId: string): Promise<Route | null>;
  dispose(): void;
}

interface RouteFileDependencies {
  files: FileSystem;
  session: Pick<Session, 'getState' | 'subscribe'>;
  fetchRoute(routeId: string): Promise<Route>;
}

function getFilename({id, updatedAt}: RouteVersion): string {
  return `${id}.${Date.parse(updatedAt)}${FILE_SUFFIX}`;
}

export function createRouteFiles({
  files,
  session,
  fetchRoute,
}: RouteFileDependencies): RouteFiles {
  const directory = `${files.documentDirectory}/routes`;
  const enqueueTask = createTaskQueue();

  async function download(version: RouteVersion): Promise<void> {
    const partialPath = `${directory}/partial`;
    await files.writeText(
      partialPath,
      JSON.stringify(await fetchRoute(version.id)),
    );
    await files.move(partialPath, `${directory}/${getFilename(version)}`);
  }

  async function syncFiles(versions: RouteVersion[]): Promise<void> {
    const storedNames = await files.listDirectory(directory);
    const expectedNames = versions.map(getFilename);
    for (const name of storedNames.filter(
      each => !expectedNames.includes(each),
    )) {
      await files.remove(`${directory}/${name}`);
    }
    for (const version of versions) {
      if (!storedNames.includes(getFilename(version))) {
        await download(version);
      }
    }
  }

  const sync: RouteFiles['sync'] = versions =>
    enqueueTask(() => syncFiles(versions)).catch(() => undefined);

  return {
    sync,
    async read(routeId) {
      const name = (await files.listDirectory(directory)).find(
        each => each.startsWith(`${routeId}.`) && each.endsWith(FILE_SUFFIX),
      );
      return name === undefined
        ? null
        : JSON.parse(await files.readText(`${directory}/${name}`));
    },
    dispose: session.subscribe(() => {
      if (session.getState().status === 'signedOut') {
        void sync([]);
      }
    }),
  };
}
