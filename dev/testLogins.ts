/** A Google identity that only the Auth emulator accepts. */
export interface TestLogin {
  /** The Google account's `sub` claim. */
  subject: string;
  email: string;
  displayName: string;
}

export const SAMPLE_LOGIN: TestLogin = {
  subject: 'sample-collector',
  email: 'sample@example.com',
  displayName: 'Sample Collector',
};

export const SECOND_LOGIN: TestLogin = {
  subject: 'second-collector',
  email: 'second@example.com',
  displayName: 'Second Collector',
};

export const NEW_LOGIN: TestLogin = {
  subject: 'new-collector',
  email: 'new@example.com',
  displayName: 'New Collector',
};

/** The logins that the dev entries offer. */
export const TEST_LOGINS = [
  { login: SAMPLE_LOGIN, description: 'The sample dolls and every pack' },
  { login: SECOND_LOGIN, description: 'A few of the same dolls, no packs' },
  { login: NEW_LOGIN, description: 'An empty account' },
];

/** Returns an ID token for `GoogleAuthProvider.credential`. The emulator takes unsigned claims. */
export function createTestIdToken({ subject, email, displayName }: TestLogin): string {
  return JSON.stringify({ sub: subject, email, email_verified: true, name: displayName });
}

/** The query parameter of the preview and the website that holds an ID token to sign in with. */
export const ID_TOKEN_PARAMETER = 'idToken';
