import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { useServices } from '../context/ServicesContext';

/** The fallback of the root error boundary. The session and its edit queue outlive the error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { systemUi } = useServices();
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);
  return (
    <Screen>
      <ErrorState
        message="Everything you saved is safe. If this keeps happening, close Vitrine and open it again."
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
