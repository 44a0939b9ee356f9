import {accountDeleted} from './accountDeleted';
import type {AppServices} from './createAppServices';

async function clearPhone(
  {
    persistor,
    platform: {files},
    session,
    store,
    tilePacks,
    uploadQueue,
  }: AppServices,
  userId: string,
): Promise<void> {
  store.dispatch(accountDeleted(userId));
  // Each step runs even if another fails, since the rider cannot sign in to try again.
  await Promise.allSettled([
    session.signOut(),
    // Also deletes the ride logs, ring data and photos of the items.
    uploadQueue.discard(item => item.userId === userId),
    persistor.flush(),
    ...tilePacks.getPacks().map(({region}) => tilePacks.remove(region.id)),
    files
      .listDirectory(files.cacheDirectory)
      .then(names =>
        Promise.allSettled(
          names.map(name => files.remove(`${files.cacheDirectory}/${name}`)),
        ),
      ),
  ]);
}

/** Changes nothing on the phone unless the server has deleted the account. Not for use during a ride. */
export async function deleteAccount(services: AppServices): Promise<void> {
  const {userId} = services.session.getState();
  await services.api.DELETE('/users/me');
  if (userId !== null) {
    await clearPhone(services, userId);
  }
}
