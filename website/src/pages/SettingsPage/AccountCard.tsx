import { useAccountDeletion, useClient, useConnection, useSession } from '@vitrine/client';
import { ACCOUNT_DELETION_WORDING } from '@vitrine/domain';
import { logOutOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { AccountSummary } from '../../components/AccountSummary';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SettingRow } from '../../components/SettingRow';

export function AccountCard() {
  const client = useClient();
  const navigate = useNavigate();
  const { email } = useSession();
  const { isOffline } = useConnection();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function signOut() {
    await client.signOut();
    await navigate('/', { replace: true });
  }

  return (
    <Card title="Account" aside={email}>
      <AccountSummary />
      <SettingRow
        icon={logOutOutline}
        title="Sign out"
        description="Removes your collection from this browser"
      >
        <Button variant="secondary" onClick={signOut}>
          Sign out
        </Button>
      </SettingRow>
      <SettingRow
        icon={trashOutline}
        title="Delete account"
        description="On every device, for good"
      >
        <Button variant="danger" disabled={isOffline} onClick={() => setIsConfirmingDeletion(true)}>
          Delete account
        </Button>
      </SettingRow>
      {isConfirmingDeletion && <DeletionDialog onCancel={() => setIsConfirmingDeletion(false)} />}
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
