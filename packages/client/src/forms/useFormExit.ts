import { useEffect, useState } from 'react';

/**
 * Runs a form's exit callback after a render with `isExiting` set, so that an unsaved-changes guard
 * has been lifted by then. A form that has unmounted in the meantime runs no callback.
 */
export function useFormExit() {
  const [pendingExit, setPendingExit] = useState<{ onExit: () => void } | null>(null);
  useEffect(() => {
    pendingExit?.onExit();
  }, [pendingExit]);
  return {
    isExiting: pendingExit !== null,
    exitForm: (onExit: () => void) => setPendingExit((current) => current ?? { onExit }),
  };
}
