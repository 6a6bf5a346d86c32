import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Linking } from 'react-native';
import { createGoogleIdTokenSource } from './googleIdTokenSource';

jest.mock('react-native', () => ({ Linking: { addEventListener: jest.fn() } }));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn(),
  Prompt: { SelectAccount: 'select_account' },
}));

const REDIRECT_URI = 'com.example.app:/oauthredirect';
const source = createGoogleIdTokenSource('client-id', 'com.example.app');

function stubPrompt(result) {
  AuthRequest.mockImplementation(({ redirectUri }) => ({
    redirectUri,
    codeVerifier: 'verifier',
    promptAsync: async () => result,
    parseReturnUrl: (url) => ({
      type: 'success',
      params: Object.fromEntries(new URL(url).searchParams),
    }),
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  exchangeCodeAsync.mockImplementation(async ({ code }) => ({ idToken: `token-for-${code}` }));
});

test('the code is exchanged with its PKCE verifier and the same redirect URI', async () => {
  stubPrompt({ type: 'success', params: { code: 'abc' } });

  await source.requestIdToken();

  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: 'client-id',
    redirectUri: REDIRECT_URI,
    code: 'abc',
    extraParams: { code_verifier: 'verifier' },
  });
});

test('a redirect that arrives just after "dismiss" still signs in', async () => {
  stubPrompt({ type: 'dismiss' });
  const idToken = source.requestIdToken();
  await jest.advanceTimersByTimeAsync(200);

  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({ url: `${REDIRECT_URI}?code=late` });

  expect(await idToken).toBe('token-for-late');
});

test.each(['cancel', 'dismiss'])('"%s" without a redirect gives no token', async (type) => {
  stubPrompt({ type });
  const idToken = source.requestIdToken();

  await jest.runAllTimersAsync();

  expect(await idToken).toBeNull();
});

test('a code exchange that never answers times out', async () => {
  stubPrompt({ type: 'success', params: { code: 'abc' } });
  exchangeCodeAsync.mockReturnValue(new Promise(() => undefined));

  const assertion = expect(source.requestIdToken()).rejects.toThrow('timed out');
  await jest.runAllTimersAsync();

  await assertion;
});
