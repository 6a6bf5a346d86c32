import { QueryClient } from '@tanstack/react-query';
import { encodeRandomId, RANDOM_ID_BYTE_COUNT } from '@vitrine/domain';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import type { ClientOptions } from '../clientOptions';
import { createFirebaseAccount, requireUser } from '../firebase/firebaseAccount';
import { openPhotoDownloader } from '../offlinePhotos/photoDownloader';
import type { RequestResult } from '../requests/requestResult';
import { DEFAULT_REQUEST_TIMEOUT_MS } from '../requests/sendRequest';
import { createAccountStorage } from '../storage/accountStorage';
import { openAccountSync } from '../sync/accountSync';
import { createNoticeCenter } from './notice';

export const sessionUserSchema = z.object({
  userId: z.string(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
});
export type SessionUser = z.infer<typeof sessionUserSchema>;

/** A Cloud Function may have to start an instance before it answers. */
const COLD_START_TIMEOUT_FACTOR = 2;

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Opens everything that belongs to one account. It needs neither Auth nor a connection. */
export async function openSession(options: ClientOptions, user: SessionUser) {
  const { firebase, mediaStore, requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS } = options;
  const { userId } = user;
  const storage = createAccountStorage(options, userId);
  const createRandomId = () => encodeRandomId(options.getRandomBytes(RANDOM_ID_BYTE_COUNT));
  const sync = await openAccountSync({
    ...options,
    storage,
    createRandomId,
    remote: createFirebaseAccount(firebase, userId),
    verifyIdentity: () => requireUser(firebase.auth, userId),
  });
  const offlinePhotos = await openPhotoDownloader({
    userId,
    sync,
    mediaStore,
    fileStore: options.photoFileStore,
  });

  // By default React Query pauses offline calls and replays them later, without telling the user.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  sync.syncStore.subscribe(({ status }, previous) => {
    if (status !== 'online' || previous.status === 'online') return;
    void queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
  });

  return {
    ...user,
    ...sync,
    ...createNoticeCenter(),
    firestore: firebase.firestore,
    mediaStore,
    locale: options.locale,
    storage,
    offlinePhotos,
    queryClient,
    createRandomId,

    callFunction<Response>(
      name: string,
      data: unknown,
      responseSchema: z.ZodType<Response>,
      { timeoutMs = requestTimeoutMs * COLD_START_TIMEOUT_FACTOR } = {},
    ): Promise<RequestResult<Response>> {
      const callable = httpsCallable(firebase.functions, name, { timeout: timeoutMs });
      return sync.request(async () => responseSchema.parse((await callable(data)).data), {
        timeoutMs,
      });
    },

    async close(): Promise<void> {
      await Promise.all([offlinePhotos.close(), sync.close()]);
      queryClient.clear();
    },
  };
}
