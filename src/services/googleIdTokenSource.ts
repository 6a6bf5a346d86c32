import { delay, withTimeout } from 'es-toolkit';
import { AuthRequest, exchangeCodeAsync, Prompt, type AuthSessionResult } from 'expo-auth-session';
import { Linking } from 'react-native';
import type { IdTokenSource } from './types';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const LATE_REDIRECT_TIMEOUT_MS = 1000;
const CODE_EXCHANGE_TIMEOUT_MS = 30_000;

/**
 * On Android, `promptAsync` races the redirect against the app becoming active, so a successful
 * sign-in can resolve to `dismiss` just before its redirect arrives.
 */
async function promptForCode(request: AuthRequest): Promise<AuthSessionResult> {
  let resolveRedirect: (result: AuthSessionResult) => void;
  const redirect = new Promise<AuthSessionResult>((resolve) => (resolveRedirect = resolve));
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) resolveRedirect(request.parseReturnUrl(url));
  });
  try {
    // Without showInRecents, Android closes the browser when the user leaves it for a 2FA prompt.
    const result = await request.promptAsync(GOOGLE_ENDPOINTS, { showInRecents: true });
    if (result.type !== 'dismiss') return result;
    return await Promise.race([redirect, delay(LATE_REDIRECT_TIMEOUT_MS).then(() => result)]);
  } finally {
    subscription.remove();
  }
}

/** Runs the OAuth authorization code flow with PKCE. `applicationId` is the redirect's scheme. */
export function createGoogleIdTokenSource(clientId: string, applicationId: string): IdTokenSource {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await promptForCode(request);
      if (result.type === 'error') throw result.error;
      if (result.type !== 'success') return null;

      const { code } = result.params;
      if (code === undefined) throw new Error('The OAuth redirect has no "code" parameter.');
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const { idToken } = await withTimeout(
        () => exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, GOOGLE_ENDPOINTS),
        CODE_EXCHANGE_TIMEOUT_MS,
      );
      if (idToken === undefined) throw new Error('The OAuth token response has no "id_token".');
      return idToken;
    },
  };
}
