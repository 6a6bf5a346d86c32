import { formatShareText, type Item } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useHasLasted } from '../hooks/useHasLasted';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { ShareCard } from './ShareCard';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** After this timeout the card can be shared with the thumbnail that stands in for the original. */
const PHOTO_TIMEOUT_MS = 3000;

interface ShareSheetProps {
  item: Item;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ isOpen, ...props }: ShareSheetProps) {
  return isOpen ? <OpenShareSheet {...props} /> : null;
}

function OpenShareSheet({ item, onClose }: Omit<ShareSheetProps, 'isOpen'>) {
  const { sharing } = useServices();
  const cardRef = useRef<View>(null);
  // Never the user's own cover photo, which is private and can show a receipt.
  const { imageKey } = item.catalogDoll;
  const [isPhotoLoading, setIsPhotoLoading] = useState(imageKey !== null);
  const hasPhotoTimedOut = useHasLasted(isPhotoLoading, PHOTO_TIMEOUT_MS);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareCard() {
    if (cardRef.current === null) return;
    setStatus('sharing');
    try {
      await sharing.shareView(cardRef.current, formatShareText(item.catalogDoll));
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && (
        <Banner tone="danger" icon="alert-circle-outline" message="Sharing failed, try again." />
      )}
      <Button
        label="Share"
        icon="share-outline"
        isLoading={status === 'sharing' || (isPhotoLoading && !hasPhotoTimedOut)}
        onPress={shareCard}
      />
    </>
  );
  return (
    <Sheet isOpen title="Share this doll" footer={footer} onClose={onClose}>
      <ShareCard
        ref={cardRef}
        doll={item.catalogDoll}
        imageKey={imageKey}
        onPhotoLoadEnd={() => setIsPhotoLoading(false)}
      />
      <View style={styles.note}>
        <Icon name="lock-closed-outline" size={15} color="textSecondary" />
        <Text variant="footnote" color="textSecondary" style={styles.noteText}>
          Prices, personal details and your own photos are never shared.
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  noteText: { flexShrink: 1 },
});
