import { FirebaseError } from 'firebase/app';
import { GoogleAuthProvider, signInWithPopup, type Auth } from 'firebase/auth';

/** Resolves to false when the user closes the popup or the sign-in is refused. */
export async function signInWithGooglePopup(auth: Auth): Promise<boolean> {
  const provider = new GoogleAuthProvider();
  // Otherwise Google reuses the previous account after a sign-out, without asking.
  provider.setCustomParameters({ prompt: 'select_account' });
  try {
    await signInWithPopup(auth, provider);
    return true;
  } catch (error) {
    if (error instanceof FirebaseError) return false;
    throw error;
  }
}
