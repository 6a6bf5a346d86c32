import { useAccountDeletion, useConnection } from '@vitrine/client';
import { ACCOUNT_DELETION_WORDING } from '@vitrine/domain';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';

export function DeleteAccountRow() {
  // Not `canEditCatalog`: a half-deleted account is refused by the rules, and must be able to retry.
  const { isOffline } = useConnection();
  const { deleteAccount, isDeleting, errorMessage, clearError } = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete account"
        isDestructive
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...ACCOUNT_DELETION_WORDING}
        isOpen={isConfirming}
        isDestructive
        isLoading={isDeleting}
        error={errorMessage}
        onConfirm={deleteAccount}
        onClose={() => {
          setIsConfirming(false);
          clearError();
        }}
      >
        {isDeleting && (
          <Banner
            icon="time-outline"
            message="A large collection can take a minute. The deletion finishes even if you close Vitrine."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
