import { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';
import { APP_STORE_URLS, appStoreSettingsSchema, createAppStoreVerifier } from './appStoreVerifier';
import {
  createPlayStoreVerifier,
  PLAY_API_SCOPE,
  PLAY_API_URL,
  playStoreSettingsSchema,
} from './playStoreVerifier';
import type { StoreVerifiers } from './storeVerifier';

const storeSettingsSchema = z.strictObject({
  appStore: appStoreSettingsSchema.optional(),
  playStore: playStoreSettingsSchema.optional(),
});

/** Creates the verifiers of the real stores. Google Play is called as the runtime's account. */
export function createStoreVerifiers(settings: unknown): StoreVerifiers {
  const { appStore, playStore } = storeSettingsSchema.parse(settings);
  const googleAuth = new GoogleAuth({ scopes: PLAY_API_SCOPE });
  const getAccessToken = async () => z.string().parse(await googleAuth.getAccessToken());
  return {
    appStore: appStore && createAppStoreVerifier(appStore, APP_STORE_URLS),
    playStore:
      playStore && createPlayStoreVerifier({ ...playStore, apiUrl: PLAY_API_URL, getAccessToken }),
  };
}
