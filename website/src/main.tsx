import { createDeployedMediaStore, parseVariables, sharedEnvironmentSchema } from '@vitrine/client';
import { initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { renderWebsite } from './renderWebsite';
import { createBrowserClient } from './services/createBrowserClient';
import { signInWithGooglePopup } from './services/signInWithGooglePopup';

const environment = parseVariables(sharedEnvironmentSchema, import.meta.env);
const projectId = environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const auth = getAuth(
  initializeApp({
    projectId,
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    authDomain: `${projectId}.firebaseapp.com`,
  }),
);

renderWebsite({
  client: createBrowserClient(auth, createDeployedMediaStore(environment, auth)),
  signIn: () => signInWithGooglePopup(auth),
});
