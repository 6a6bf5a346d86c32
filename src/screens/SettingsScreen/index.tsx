import { spacing } from '@vitrine/theme';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ContentColumn } from '../../components/ContentColumn';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { InsuranceReportRow } from './InsuranceReportRow';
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
      <ContentColumn>
        <ConnectionBanner style={styles.banner} />
      </ContentColumn>
      <ScreenScrollView>
        <AccountCard />
        <ThemeCard />
        <Card padding="rows">
          <OfflineModeRow />
          <ExportRow />
          <InsuranceReportRow />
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

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
});
