import type {KeyValueStorage} from '../platform/storage';
import type {Unsubscribe} from '../platform/types';
import {createEmitter} from '../utils/emitter';
import {isRetryableError} from './apiError';

const STORAGE_KEY = 'session';

export interface Credentials {
  userId: string;
  token: string;
}

export type SessionState =
  | {status: 'loading'; userId: null; token: null}
  | {status: 'signedOut'; userId: null; token: null; hasExpired: boolean}
  | ({status: 'signedIn'} & Credentials);

interface StoredSession {
  version: 1;
  credentials: Credentials | null;
  /** Signed-out tokens whose revocation the server has not confirmed. */
  tokensToRevoke: string[];
}

export interface Session {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Loads the stored credentials and that user's cached server data. */
  restore(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Succeeds offline; the token is then revoked by a later `revokePendingTokens`. */
  signOut(): Promise<void>;
  /** Signs out after HTTP 401, unless `token` belongs to an earlier session. */
  expireToken(token: string): Promise<void>;
  revokePendingTokens(): Promise<void>;
}

interface SessionDependencies {
  secureStorage: KeyValueStorage;
  cache: {open(userId: string): Promise<void>; clear(): Promise<void>};
  revokeToken(token: string): Promise<unknown>;
}

/** Owns the token and the cached server data. It never touches queued uploads. */
export function createSession({
  secureStorage,
  cache,
  revokeToken,
}: SessionDependencies): Session {
  const emitter = createEmitter();
  let state: SessionState = {status: 'loading', userId: null, token: null};
  let stored: StoredSession = {
    version: 1,
    credentials: null,
    tokensToRevoke: [],
  };

  function setState(nextState: SessionState) {
    state = nextState;
    emitter.emit();
  }

  function setSignedOut(hasExpired: boolean) {
    setState({status: 'signedOut', userId: null, token: null, hasExpired});
  }

  function updateStored(changes: Partial<StoredSession>) {
    stored = {...stored, ...changes};
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify(stored));
  }

  async function startSession(credentials: Credentials) {
    await cache.open(credentials.userId);
    setState({status: 'signedIn', ...credentials});
  }

  async function endSession(hasExpired: boolean, tokensToRevoke: string[]) {
    setSignedOut(hasExpired);
    await Promise.all([
      cache.clear(),
      updateStored({credentials: null, tokensToRevoke}),
    ]);
  }

  async function revokePendingTokens() {
    for (const token of stored.tokensToRevoke) {
      try {
        await revokeToken(token);
      } catch (error) {
        // HTTP 401 means that the token is already invalid.
        if (isRetryableError(error)) {
          return;
        }
      }
      await updateStored({
        tokensToRevoke: stored.tokensToRevoke.filter(other => other !== token),
      });
    }
  }

  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    async restore() {
      // Android cannot decrypt an entry after a keystore reset; sign-in replaces it.
      const json = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
      if (json !== null) {
        stored = JSON.parse(json);
      }
      if (stored.credentials === null) {
        setSignedOut(false);
      } else {
        await startSession(stored.credentials);
      }
      void revokePendingTokens();
    },
    async signIn(credentials) {
      await updateStored({credentials});
      await startSession(credentials);
      void revokePendingTokens();
    },
    async signOut() {
      if (state.status === 'signedIn') {
        await endSession(false, [...stored.tokensToRevoke, state.token]);
        void revokePendingTokens();
      }
    },
    async expireToken(token) {
      if (token === state.token) {
        await endSession(true, stored.tokensToRevoke);
      }
    },
    revokePendingTokens,
  };
}
