import { useConnection, useIgnoreArticles, useProfile, useSession } from '@vitrine/client';
import { CURRENCY_NAMES } from '@vitrine/domain';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Switch } from '../../components/Switch';

function formatCurrency(code: string): string {
  const name = CURRENCY_NAMES[code];
  return name === undefined ? code : `${name} (${code})`;
}

export function PreferencesCard() {
  const { locale, updateProfile } = useSession();
  const { currencyCode } = useProfile();
  const ignoreArticles = useIgnoreArticles();
  const { canEditItems } = useConnection();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  const currencyCodes = uniq([currencyCode, locale.currencyCode, ...Object.keys(CURRENCY_NAMES)]);
  return (
    <>
      <Card padding="rows">
        <ListRow
          icon="text-outline"
          title={ignoreArticles.label}
          subtitle="When sorting by title"
          trailing={
            <Switch
              label={ignoreArticles.label}
              value={ignoreArticles.isEnabled}
              disabled={!canEditItems}
              onValueChange={ignoreArticles.setIsEnabled}
            />
          }
        />
        <ListRow
          icon="cash-outline"
          title="Currency"
          subtitle={formatCurrency(currencyCode)}
          disabled={!canEditItems}
          onPress={() => setIsChoosingCurrency(true)}
        />
      </Card>
      <OptionSheet
        isOpen={isChoosingCurrency}
        title="Currency"
        subtitle="Amounts are relabelled, not converted."
        options={currencyCodes.map((code) => ({ value: code, label: formatCurrency(code) }))}
        value={currencyCode}
        onSelect={(code) => updateProfile({ currencyCode: code })}
        onClose={() => setIsChoosingCurrency(false)}
      />
    </>
  );
}
