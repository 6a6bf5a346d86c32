import { act, cleanup, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import type { TabParamList } from '../../src/navigation/routes';
import { createTestAccount, type TestAccount, type TestAccountOptions } from './accounts';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeDevice } from './fakes/fakeDevice';
import {
  createTestDevice,
  disposeTestClients,
  waitUntilListening,
  type TestDeviceOptions,
} from './testClient';

export type User = ReturnType<typeof userEvent.setup>;

interface RenderAppOptions extends TestAccountOptions {
  /** An existing account. Without it, the other options create one. */
  account?: TestAccount;
  /** False starts as a guest; the sign-in button then signs in as the account. */
  isSignedIn?: boolean;
  /** False starts the app without a connection, on a device that has synced before. */
  isConnected?: boolean;
  deviceOptions?: TestDeviceOptions;
}

// The emulators answer at any moment, so React has to schedule updates outside act() as a phone does.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await disposeTestClients();
});

/** Renders the whole app against the emulators, with a fake for each native service. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { isSignedIn = true, isConnected = true } = options;
  const account = options.account ?? (await createTestAccount(options));
  const device = createTestDevice(options.deviceOptions);
  const nativeFakes = {
    ...createFakeDevice(),
    billing: createFakeBilling(),
    idTokenSource: {
      requestIdToken: jest.fn(async (): Promise<string | null> => account.googleIdToken),
    },
  };

  let client = device.startClient();
  if (isSignedIn) {
    await client.signInWithGoogleIdToken(account.googleIdToken);
    await waitUntilListening(client);
  }
  if (!isConnected) {
    await client.dispose();
    device.network.setConnected(false);
    client = device.startClient();
  }

  async function mountApp() {
    nativeFakes.systemUi.hideSplashScreen.mockClear();
    const settings = { appVersion: '1.0.0', websiteUrl: 'https://vitrine.example.com' };
    render(<App services={{ ...nativeFakes, ...settings, client }} />);
    await waitFor(() => expect(nativeFakes.systemUi.hideSplashScreen).toHaveBeenCalled());
  }

  /** Closes the app and opens it again on the same device. Resolves to the new client. */
  async function restartApp() {
    screen.unmount();
    await client.dispose();
    client = device.startClient();
    await mountApp();
    return client;
  }

  await mountApp();
  const network = {
    setConnected: (value: boolean) => void act(() => device.network.setConnected(value)),
  };
  const fakes = { ...nativeFakes, network };
  return { user: userEvent.setup(), fakes, account, client, device, restartApp };
}

export async function openTab(user: User, name: keyof TabParamList): Promise<void> {
  await user.press(await screen.findByRole('tab', { name }));
}

/** Waits for the button called `name` to be enabled, and presses it. */
export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}
