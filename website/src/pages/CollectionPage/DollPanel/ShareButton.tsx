import { useImageUri, useSession } from '@vitrine/client';
import { formatShareText, type CatalogFields } from '@vitrine/domain';
import { shareOutline } from 'ionicons/icons';
import { IconButton } from '../../../components/Button';

/** Shares the doll's name and catalog photo. Without a share sheet it copies them. */
export function ShareButton({ doll }: { doll: CatalogFields }) {
  const { showNotice } = useSession();
  const url = useImageUri(doll.imageKey, 'original') ?? undefined;
  const text = formatShareText(doll);

  async function shareDoll() {
    try {
      if (navigator.canShare?.({ text, url })) return await navigator.share({ text, url });
      await navigator.clipboard.writeText(url ? `${text}\n${url}` : text);
      showNotice({ message: `Copied “${text}”, ready to paste.` });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled)
        showNotice({ message: "Your browser didn't allow sharing.", tone: 'error' });
    }
  }

  return <IconButton icon={shareOutline} label="Share" onClick={shareDoll} />;
}
