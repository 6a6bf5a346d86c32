import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { getServiceUrl } from '../ports';
import { readStackAddress } from '../stack/readStackAddress';
import { createTestIdToken, type TestLogin } from '../testLogins';

export interface TestAccount extends TestLogin {
  uid: string;
  /** Signs this account in through `client.signInWithGoogleIdToken`. */
  googleIdToken: string;
  /** The bearer token of a direct request to the emulators. */
  firebaseIdToken: string;
}

const signInResponseSchema = z.object({ localId: z.string(), idToken: z.string() });

function createUniqueLogin(): TestLogin {
  const subject = randomUUID();
  return { subject, email: `${subject.slice(0, 13)}@example.com`, displayName: 'Test Collector' };
}

/** Signs `login` in to the Auth emulator, which creates its user at the first sign-in. */
export async function signInTestAccount(login = createUniqueLogin()): Promise<TestAccount> {
  const googleIdToken = createTestIdToken(login);
  const authUrl = getServiceUrl(readStackAddress(), 'auth');
  const response = await fetch(
    `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=demo-api-key`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        requestUri: 'http://localhost',
        returnSecureToken: true,
        postBody: `providerId=google.com&id_token=${encodeURIComponent(googleIdToken)}`,
      }),
    },
  );
  const { localId, idToken } = signInResponseSchema.parse(await response.json());
  return { ...login, uid: localId, googleIdToken, firebaseIdToken: idToken };
}
