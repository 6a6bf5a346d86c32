import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { DISCARD_WORDING } from '@vitrine/domain';
import { useState } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { ConfirmSheet } from '../ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  wording?: typeof DISCARD_WORDING;
}

/** Asks before its screen is removed, whether by a button, a swipe or the Android back button. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  wording = DISCARD_WORDING,
}: UnsavedChangesGuardProps) {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (blockedAction === null) return null;

  return (
    <ConfirmSheet
      {...wording}
      isOpen
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
