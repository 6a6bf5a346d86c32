import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { ConfirmSheet } from '../ConfirmSheet';

const FORM_WORDING = {
  title: 'Discard your changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  wording?: typeof FORM_WORDING;
}

/** Asks before its screen is removed, whether by a button, a swipe or the Android back button. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  wording = FORM_WORDING,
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
