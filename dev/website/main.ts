import { initializeApp } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { renderWebsite } from '../../website/src/renderWebsite';
import { createBrowserClient } from '../../website/src/services/createBrowserClient';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';
import { createDevMediaStore } from '../media/createDevMediaStore';
import { parseStackAddress } from '../ports';
import { createTestIdToken, ID_TOKEN_PARAMETER } from '../testLogins';
import { chooseTestLogin } from './chooseTestLogin';

const address = parseStackAddress(location.host);
const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
// `getAuth` would add the popup resolver, which loads a script from Google.
const auth = initializeAuth(app, { persistence: indexedDBLocalPersistence });
connectEmulators(app, auth, address);
const mediaStore = createDevMediaStore(address, async () => auth.currentUser?.getIdToken());
const client = createBrowserClient(auth, mediaStore);

async function signInFromUrl(): Promise<void> {
  const url = new URL(location.href);
  const idToken = url.searchParams.get(ID_TOKEN_PARAMETER);
  if (idToken === null) return;
  url.searchParams.delete(ID_TOKEN_PARAMETER);
  history.replaceState(null, '', url);
  await client.signInWithGoogleIdToken(idToken);
}

async function signIn(): Promise<boolean> {
  const login = await chooseTestLogin();
  return login !== null && client.signInWithGoogleIdToken(createTestIdToken(login));
}

void signInFromUrl().then(() => renderWebsite({ client, signIn }));
