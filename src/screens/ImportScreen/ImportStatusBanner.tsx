import { useConnection } from '@vitrine/client';
import { IMPORT_WORDING } from '@vitrine/domain';
import { Banner } from '../../components/Banner';

/** Shows `errorMessage`, or else that the import cannot continue without a connection. */
export function ImportStatusBanner({ errorMessage }: { errorMessage: string | null }) {
  const { isOffline, retry } = useConnection();
  if (errorMessage !== null) {
    return <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />;
  }
  if (!isOffline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={IMPORT_WORDING.offlineMessage}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
