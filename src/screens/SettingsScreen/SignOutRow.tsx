import { useClient, useItemConflicts, usePendingEditCount } from '@vitrine/client';
import { formatCount } from '@vitrine/domain';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';

function getWording(unsyncedEditCount: number) {
  if (unsyncedEditCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your collection stays in your account. Its copy on this device is removed, and signing in again needs a connection.',
      confirmLabel: 'Sign out',
    };
  }
  const changes = formatCount(unsyncedEditCount, 'change');
  return {
    title: `Sign out and lose ${changes}?`,
    message: `You have ${changes} on this device only. To lose nothing, stay signed in until everything has synced.`,
    confirmLabel: `Discard ${changes} and sign out`,
  };
}

export function SignOutRow() {
  const client = useClient();
  const unsyncedEditCount = usePendingEditCount() + useItemConflicts().length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...getWording(unsyncedEditCount)}
        isOpen={isConfirming}
        cancelLabel="Stay signed in"
        isDestructive={unsyncedEditCount > 0}
        onConfirm={() => void client.signOut()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
