import { ClientProvider, type Client } from '@vitrine/client';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { createRouter } from './navigation/createRouter';

export interface WebsiteServices {
  client: Client;
  /** Lets the user choose an account, and resolves to whether the sign-in succeeded. */
  signIn: () => Promise<boolean>;
}

export function renderWebsite({ client, signIn }: WebsiteServices): void {
  const container = document.getElementById('root');
  if (container === null) throw new Error('index.html has no element with id="root"');
  createRoot(container).render(
    <StrictMode>
      <ClientProvider client={client}>
        <RouterProvider router={createRouter(signIn)} />
      </ClientProvider>
    </StrictMode>,
  );
}
