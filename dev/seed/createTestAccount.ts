import type { Item, Product, Profile } from '@vitrine/domain';
import type { TestLogin } from '../testLogins';
import { seedEntitlements, seedItems, seedProfile } from './seedDocuments';
import { signInTestAccount, type TestAccount } from './testAccount';

export interface TestAccountOptions {
  /** Defaults to a unique login. */
  login?: TestLogin;
  items?: Item[];
  /** False skips the catalog documents of `items`, which halves the writes. */
  includeCatalog?: boolean;
  products?: readonly Product[];
  /** Without it the account has no profile document, as before its first sign-in. */
  profile?: Partial<Profile>;
}

/** Creates an account in the emulators and writes its documents directly. */
export async function createTestAccount(options: TestAccountOptions = {}): Promise<TestAccount> {
  const { login, items = [], includeCatalog, products = [], profile } = options;
  const account = await signInTestAccount(login);
  await Promise.all([
    seedItems(account.uid, items, { includeCatalog }),
    seedEntitlements(account.uid, products),
    profile && seedProfile(account, profile),
  ]);
  return account;
}
