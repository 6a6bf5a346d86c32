import { useHasPack, useOfflineMode, usePendingEditCount, useSession } from '@vitrine/client';
import { formatCount } from '@vitrine/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { usePackGate } from '../../hooks/usePackGate';
import { OfflinePhotoProgress } from './OfflinePhotoProgress';

const ROW = {
  icon: 'cloud-offline-outline',
  title: 'Offline mode',
  subtitle: 'Browse with no signal',
} as const;

function getTurnOffMessage(pendingEditCount: number): string {
  const message = 'Your downloaded photos will be removed, and Vitrine will need a connection.';
  if (pendingEditCount === 0) return message;
  const changes = formatCount(pendingEditCount, 'change');
  return `${message} The ${changes} waiting to sync will still be sent when you reconnect.`;
}

export function OfflineModeRow() {
  const { offlinePhotos } = useSession();
  const hasPack = useHasPack('offline');
  const { isActive, setToggle } = useOfflineMode();
  const pendingEditCount = usePendingEditCount();
  const runWithPack = usePackGate();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!hasPack) {
    const turnOn = () => runWithPack('offline', () => setToggle(true));
    return <ListRow {...ROW} isLocked onPress={turnOn} />;
  }

  function changeToggle(isOn: boolean) {
    const hasPhotos = offlinePhotos.statusStore.getState().downloadedFileCount > 0;
    if (!isOn && (pendingEditCount > 0 || hasPhotos)) setIsConfirming(true);
    else setToggle(isOn);
  }

  return (
    <View>
      <ListRow
        {...ROW}
        trailing={<Switch label={ROW.title} value={isActive} onValueChange={changeToggle} />}
      />
      {isActive && <OfflinePhotoProgress />}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Turn off offline mode?"
        message={getTurnOffMessage(pendingEditCount)}
        confirmLabel="Turn off"
        cancelLabel="Keep it on"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          setToggle(false);
        }}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
