import {
  createDeployedMediaStore,
  createFirebaseConnection,
  parseVariables,
} from '@vitrine/client';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './App';
import appConfig from './app.json';
import { environmentSchema } from './src/environment';
import { createNativeServices } from './src/services/createNativeServices';
import { createGoogleIdTokenSource } from './src/services/googleIdTokenSource';
import { initializePersistentAuth } from './src/services/persistentAuth';
import { unavailableBilling } from './src/services/unavailableBilling';

// Expo inlines a variable only where it is written out as `process.env.NAME`.
const environment = parseVariables(environmentSchema, {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  EXPO_PUBLIC_MEDIA_FILES_URL: process.env.EXPO_PUBLIC_MEDIA_FILES_URL,
  EXPO_PUBLIC_WEBSITE_URL: process.env.EXPO_PUBLIC_WEBSITE_URL,
});

const app = initializeApp({
  projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
});
const auth = initializePersistentAuth(app);
const { ios, android } = appConfig.expo;

const services = createNativeServices({
  firebase: createFirebaseConnection(app, auth),
  mediaStore: createDeployedMediaStore(environment, auth),
  idTokenSource:
    Platform.OS === 'ios'
      ? createGoogleIdTokenSource(
          environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
          ios.bundleIdentifier,
        )
      : createGoogleIdTokenSource(
          environment.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
          android.package,
        ),
  billing: unavailableBilling,
  websiteUrl: environment.EXPO_PUBLIC_WEBSITE_URL,
});

registerRootComponent(() => createElement(App, { services }));
