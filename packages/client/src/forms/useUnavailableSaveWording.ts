import { useConnection } from '../hooks/syncHooks';

const OFFLINE_WORDING = {
  title: "You're offline",
  message: 'What you entered stays here. Save it when you have a connection.',
};
const REFUSED_WORDING = {
  title: "Your dolls can't sync",
  message: 'What you entered stays here. Save it once syncing works again.',
};

/** Returns the reason to show while a form's `canSave` is false. */
export function useUnavailableSaveWording(): { title: string; message: string } {
  return useConnection().isRefused ? REFUSED_WORDING : OFFLINE_WORDING;
}
