import { useClient, useSession } from '@vitrine/client';
import { logOutOutline } from 'ionicons/icons';
import { useNavigate } from 'react-router';
import { AccountSummary } from '../../components/AccountSummary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';

export function AccountCard() {
  const client = useClient();
  const navigate = useNavigate();
  const { email } = useSession();

  async function signOut() {
    await client.signOut();
    await navigate('/', { replace: true });
  }

  return (
    <Card title="Account" aside={email}>
      <AccountSummary>
        <Button variant="secondary" icon={logOutOutline} onClick={signOut}>
          Sign out
        </Button>
      </AccountSummary>
    </Card>
  );
}
