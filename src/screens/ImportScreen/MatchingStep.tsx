import { IMPORT_WORDING } from '@vitrine/domain';
import { Card } from '../../components/Card';
import { DollRowsSkeleton } from '../../components/DollRowsSkeleton';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';

export function MatchingStep({ progress }: { progress: number }) {
  return (
    <ScreenScrollView hasBottomInset>
      <Card>
        <Text color="textSecondary">{IMPORT_WORDING.matchingMessage}</Text>
        <ProgressBar label={IMPORT_WORDING.matchingMessage} progress={progress} />
      </Card>
      <DollRowsSkeleton rowCount={4} />
    </ScreenScrollView>
  );
}
