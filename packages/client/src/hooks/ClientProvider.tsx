import { QueryClientContext } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { AuthState, Client } from '../client';
import type { Session } from '../session/session';

const ClientContext = createContext<Client | null>(null);
const AuthStateContext = createContext<AuthState>({ kind: 'loading' });

/** Provides the client, its auth state and, while signed in, the account's React Query client. */
export function ClientProvider({ client, children }: { client: Client; children: ReactNode }) {
  const authState = useStore(client.authStore);
  const queryClient = authState.kind === 'signedIn' ? authState.session.queryClient : undefined;
  return (
    <ClientContext value={client}>
      <AuthStateContext value={authState}>
        <QueryClientContext value={queryClient}>{children}</QueryClientContext>
      </AuthStateContext>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = use(ClientContext);
  if (client === null) throw new Error('useClient requires a ClientProvider');
  return client;
}

export function useAuthState(): Exclude<AuthState, { kind: 'failed' }> {
  const authState = use(AuthStateContext);
  if (authState.kind === 'failed') throw authState.error;
  return authState;
}

/** Returns null for a guest. For components that render both signed in and signed out. */
export function useOptionalSession(): Session | null {
  const authState = use(AuthStateContext);
  return authState.kind === 'signedIn' ? authState.session : null;
}

export function useSession(): Session {
  const session = useOptionalSession();
  if (session === null) throw new Error('useSession requires a signed-in user');
  return session;
}
