import type { ImageVariant } from '@vitrine/domain';
import { useStore } from 'zustand';
import type { OfflinePhotoStatus } from '../offlinePhotos/photoDownloader';
import { useSession } from './ClientProvider';

/** Returns the downloaded file of a photo if there is one, else its URL; null without a `key`. */
export function useImageUri(key: string | null, variant: ImageVariant): string | null {
  const { offlinePhotos, mediaStore } = useSession();
  return useStore(offlinePhotos.statusStore, () => {
    if (key === null) return null;
    return offlinePhotos.getLocalUri(key, variant) ?? mediaStore.urlFor(key, variant);
  });
}

export function useOfflinePhotoStatus(): OfflinePhotoStatus & { retry: () => void } {
  const { offlinePhotos } = useSession();
  return { ...useStore(offlinePhotos.statusStore), retry: offlinePhotos.retryDownloads };
}
