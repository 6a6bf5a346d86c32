import { useMutation } from '@tanstack/react-query';
import { useClient } from '../hooks/ClientProvider';
import { convertToFailure } from '../requests/convertToFailure';
import { getFailureMessage, unwrapResult } from '../requests/requestResult';

/** After a lost connection the outcome is unknown, and the server may finish by itself. */
const INTERRUPTED_MESSAGE =
  'The connection was lost before the deletion was confirmed. Try again to make sure it finishes.';

function getErrorMessage(error: unknown): string {
  const failure = convertToFailure(error);
  return failure.kind === 'offline' ? INTERRUPTED_MESSAGE : getFailureMessage(failure);
}

/** A successful deletion signs the user out, which unmounts the caller. */
export function useAccountDeletion() {
  const client = useClient();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async () => unwrapResult(await client.deleteAccount()),
  });
  return {
    deleteAccount: () => mutate(),
    isDeleting: isPending,
    errorMessage: error && getErrorMessage(error),
    clearError: reset,
  };
}
