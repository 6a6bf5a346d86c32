import { useAccountDeletion, useConnection } from '@vitrine/client';
import { ACCOUNT_DELETION_WORDING } from '@vitrine/domain';
import { trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SettingRow } from '../../components/SettingRow';

export function DeleteAccountCard() {
  const { isOffline } = useConnection();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card>
      <SettingRow
        icon={trashOutline}
        title="Delete account"
        description="On every device, for good"
      >
        <Button variant="danger" disabled={isOffline} onClick={() => setIsConfirming(true)}>
          Delete account
        </Button>
      </SettingRow>
      {isConfirming && <DeletionDialog onCancel={() => setIsConfirming(false)} />}
    </Card>
  );
}

function DeletionDialog({ onCancel }: { onCancel: () => void }) {
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  return (
    <ConfirmDialog
      {...ACCOUNT_DELETION_WORDING}
      isDestructive
      isLoading={isDeleting}
      onConfirm={deleteAccount}
      onCancel={onCancel}
    >
      {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
    </ConfirmDialog>
  );
}
