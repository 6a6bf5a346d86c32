import { Card } from '../../components/Card';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { OfflineModeRow } from './OfflineModeRow';
import { PreferencesCard } from './PreferencesCard';
import { RestorePurchasesRow } from './RestorePurchasesRow';
import { SignOutRow } from './SignOutRow';
import { ThemeCard } from './ThemeCard';
import { WebAccessNote } from './WebAccessNote';

export function SettingsScreen() {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <ConnectionBanner />
        <AccountCard />
        <ThemeCard />
        <Card padding="rows">
          <OfflineModeRow />
          <ExportRow />
          <ImportRow />
          <RestorePurchasesRow />
        </Card>
        <PreferencesCard />
        <WebAccessNote />
        <Card padding="rows">
          <SignOutRow />
          <DeleteAccountRow />
        </Card>
        <Text variant="caption" color="textSecondary" align="center">
          Vitrine {appVersion}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
