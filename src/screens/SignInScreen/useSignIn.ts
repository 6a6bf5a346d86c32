import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';

export function useSignIn() {
  const { client, idTokenSource } = useServices();
  const [status, setStatus] = useState<'idle' | 'signingIn' | 'failed'>('idle');

  async function attemptSignIn(): Promise<boolean> {
    const idToken = await idTokenSource.requestIdToken();
    return idToken !== null && client.signInWithGoogleIdToken(idToken);
  }

  async function signIn(): Promise<void> {
    setStatus('signingIn');
    const isSignedIn = await attemptSignIn().catch(() => false);
    setStatus(isSignedIn ? 'idle' : 'failed');
  }

  return { status, signIn };
}
