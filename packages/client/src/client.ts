import { FirebaseError } from 'firebase/app';
import { GoogleAuthProvider, signInWithCredential, type User } from 'firebase/auth';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ClientOptions } from './clientOptions';
import type { RequestResult } from './requests/requestResult';
import { openSession, sessionUserSchema, type Session, type SessionUser } from './session/session';
import { parseStoredValue, serializeStoredValue } from './storage/storedValue';

const ACTIVE_USER_KEY = 'vitrine/activeUser';
const DELETE_ACCOUNT_TIMEOUT_MS = 300_000;

export type AuthState =
  | { kind: 'loading' }
  | { kind: 'signedOut' }
  | { kind: 'signedIn'; session: Session }
  /** The device's storage failed; `useAuthState` passes `error` to the error boundary. */
  | { kind: 'failed'; error: unknown };

export type Client = ReturnType<typeof createClient>;

/** Creates the root object of the app or the website. It opens one session per signed-in user. */
export function createClient(options: ClientOptions) {
  const { auth } = options.firebase;
  const { keyValueStore } = options;
  const authStore = createStore<AuthState>(() => ({ kind: 'loading' }));
  let lastTransition = Promise.resolve();

  /** Runs sign-in and sign-out steps one at a time. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition
      .then(transition)
      .catch((error: unknown) => authStore.setState({ kind: 'failed', error }, true));
    return lastTransition;
  }

  function getSession(): Session | null {
    const state = authStore.getState();
    return state.kind === 'signedIn' ? state.session : null;
  }

  async function startSession(user: SessionUser): Promise<void> {
    authStore.setState({ kind: 'signedIn', session: await openSession(options, user) }, true);
  }

  async function endSession({ removesLocalData }: { removesLocalData: boolean }): Promise<void> {
    const session = getSession();
    if (session === null) return;
    authStore.setState({ kind: 'signedOut' }, true);
    await session.close();
    if (removesLocalData) await session.storage.removeAll();
    await keyValueStore.multiRemove([ACTIVE_USER_KEY]);
  }

  // Auth can take 30 seconds to start offline, so the last user's session opens without it.
  async function restoreSession(): Promise<void> {
    const [pair] = await keyValueStore.multiGet([ACTIVE_USER_KEY]);
    const user = parseStoredValue(pair?.[1] ?? null, sessionUserSchema);
    if (user) await startSession(user);
  }

  async function followAuthUser(authUser: User | null): Promise<void> {
    if (authUser && authUser.uid === getSession()?.userId) return;
    // An expired or revoked sign-in keeps the edit queue until that user returns.
    await endSession({ removesLocalData: !options.supportsOfflineMode });
    if (authUser === null) return authStore.setState({ kind: 'signedOut' }, true);

    const user = { userId: authUser.uid, displayName: authUser.displayName, email: authUser.email };
    await keyValueStore.multiSet([[ACTIVE_USER_KEY, serializeStoredValue(user)]]);
    await startSession(user);
  }

  /** Ends the session and deletes the account's data on this device, queued edits included. */
  function signOut(): Promise<void> {
    return runTransition(async () => {
      await endSession({ removesLocalData: true });
      await auth.signOut();
    });
  }

  void runTransition(restoreSession);
  const stopFollowingAuth = auth.onAuthStateChanged(
    () => void runTransition(() => followAuthUser(auth.currentUser)),
  );

  return {
    authStore,
    getSession,
    signOut,

    /** Resolves to whether the sign-in succeeded, once the session is open. */
    async signInWithGoogleIdToken(idToken: string): Promise<boolean> {
      try {
        await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
      } catch (error) {
        if (error instanceof FirebaseError) return false;
        throw error;
      }
      await runTransition(() => followAuthUser(auth.currentUser));
      return true;
    },

    /** Deletes the account on the server, then signs out. Calling it again is safe. */
    async deleteAccount(): Promise<RequestResult<unknown>> {
      const session = getSession();
      if (session === null) throw new Error('deleteAccount requires an open session');
      const result = await session.callFunction('deleteAccount', {}, z.unknown(), {
        timeoutMs: DELETE_ACCOUNT_TIMEOUT_MS,
      });
      if (result.kind !== 'ok') return result;
      await signOut();
      // Auth may have ended the session first, which keeps local data.
      await session.storage.removeAll();
      return result;
    },

    /** Stops all activity, as when the app exits. The user stays signed in. */
    dispose(): Promise<void> {
      stopFollowingAuth();
      return runTransition(async () => getSession()?.close());
    },
  };
}
