import { useConnection, useProfile, useSession } from '@vitrine/client';
import { cashOutline, documentTextOutline, textOutline } from 'ionicons/icons';
import { CURRENCY_NAMES } from '@vitrine/domain';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/Field';
import { IgnoreArticlesRow } from '../../components/IgnoreArticlesRow';
import { Page } from '../../components/Page';
import { SettingRow } from '../../components/SettingRow';
import { AccountCard } from './AccountCard';
import { DeleteAccountCard } from './DeleteAccountCard';
import { ExportRows } from './ExportRows';
import { ThemeCard } from './ThemeCard';

export function SettingsPage() {
  return (
    <Page title="Settings" width="narrow">
      <AccountCard />
      <ThemeCard />
      <Card title="Display">
        <CurrencyRow />
        <IgnoreArticlesRow icon={textOutline} />
      </Card>
      <Card title="Your records">
        <SettingRow
          icon={documentTextOutline}
          title="Import a spreadsheet"
          description="Bring your dolls in from a CSV or Excel file"
        >
          <ButtonLink variant="secondary" to="/import">
            Import
          </ButtonLink>
        </SettingRow>
        <ExportRows />
      </Card>
      <DeleteAccountCard />
    </Page>
  );
}

function CurrencyRow() {
  const { updateProfile } = useSession();
  const { currencyCode } = useProfile();
  const { isOffline } = useConnection();
  const currencyNames = {
    ...CURRENCY_NAMES,
    [currencyCode]: CURRENCY_NAMES[currencyCode] ?? currencyCode,
  };
  return (
    <SettingRow icon={cashOutline} title="Currency" description="Amounts are not converted">
      <SelectField
        label="Currency"
        isLabelHidden
        options={Object.entries(currencyNames).map(([value, label]) => ({ value, label }))}
        value={currencyCode}
        disabled={isOffline}
        onChange={(value) => updateProfile({ currencyCode: value })}
      />
    </SettingRow>
  );
}
