import { noop } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { GoogleAuthProvider, signInWithCredential, type User } from 'firebase/auth';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ClientOptions } from './clientOptions';
import type { RequestResult } from './requests/requestResult';
import { openSession, sessionUserSchema, type Session, type SessionUser } from './session/session';
import { createAccountStorage } from './storage/accountStorage';
import { parseStoredValue, serializeStoredValue } from './storage/storedValue';

const ACTIVE_USER_KEY = 'vitrine/activeUser';
/** Holds a user ID from the start of that user's sign-out to its end. */
const SIGNING_OUT_KEY = 'vitrine/signingOut';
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

  async function closeSession(): Promise<void> {
    const session = getSession();
    authStore.setState({ kind: 'signedOut' }, true);
    await session?.close();
  }

  async function readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const [pair] = await keyValueStore.multiGet([key]);
    return parseStoredValue(pair?.[1] ?? null, schema);
  }

  function writeValue(key: string, value: unknown): Promise<void> {
    return keyValueStore.multiSet([[key, serializeStoredValue(value)]]);
  }

  async function finishSignOut(userId: string): Promise<void> {
    await closeSession();
    await createAccountStorage(options, userId).removeAll();
    await keyValueStore.multiRemove([ACTIVE_USER_KEY]);
    await auth.signOut();
    await keyValueStore.multiRemove([SIGNING_OUT_KEY]);
  }

  // Auth can take 30 seconds to start offline, so the last user's session opens without it.
  async function restoreSession(): Promise<void> {
    const signingOutUserId = await readValue(SIGNING_OUT_KEY, z.string());
    if (signingOutUserId !== null) return finishSignOut(signingOutUserId);
    const user = await readValue(ACTIVE_USER_KEY, sessionUserSchema);
    if (user) await startSession(user);
  }

  /**
   * Ends a session that Auth has ended. Auth does not tell a deleted account from a revoked sign-in,
   * so the local data stays only while it holds edits that the server lacks.
   */
  async function endExpiredSession(session: Session): Promise<void> {
    await closeSession();
    const { pendingEdits, conflicts } = session.queueStore.getState();
    if (pendingEdits.length + conflicts.length === 0) await session.storage.removeAll();
    await keyValueStore.multiRemove([ACTIVE_USER_KEY]);
  }

  async function followAuthUser(authUser: User | null): Promise<void> {
    const session = getSession();
    if (authUser && authUser.uid === session?.userId) return;
    if (session) await endExpiredSession(session);
    if (authUser === null) return authStore.setState({ kind: 'signedOut' }, true);

    const user = { userId: authUser.uid, displayName: authUser.displayName, email: authUser.email };
    await writeValue(ACTIVE_USER_KEY, user);
    await startSession(user);
  }

  function signOutUser(userId: string): Promise<void> {
    return runTransition(async () => {
      // Auth signs out only once it has started. If the app exits first, the next start finishes
      // the sign-out. A full disk must not prevent it.
      await writeValue(SIGNING_OUT_KEY, userId).catch(noop);
      await finishSignOut(userId);
    });
  }

  void runTransition(restoreSession);
  const stopFollowingAuth = auth.onAuthStateChanged(
    () => void runTransition(() => followAuthUser(auth.currentUser)),
  );

  return {
    authStore,
    getSession,

    /** Ends the session and deletes the account's data on this device, queued edits included. */
    async signOut(): Promise<void> {
      const session = getSession();
      if (session) await signOutUser(session.userId);
    },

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
      if (result.kind === 'ok') await signOutUser(session.userId);
      return result;
    },

    /** Stops all activity, as when the app exits. The user stays signed in. */
    dispose(): Promise<void> {
      stopFollowingAuth();
      return runTransition(async () => getSession()?.close());
    },
  };
}
