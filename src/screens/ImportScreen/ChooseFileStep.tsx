import type { ImportFlow } from '@vitrine/client';
import { IMPORT_WORDING } from '@vitrine/domain';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { ImportStatusBanner } from './ImportStatusBanner';
import { SampleSheetIllustration } from './SampleSheetIllustration';

interface ChooseFileStepProps {
  flow: ImportFlow;
  onChooseFile: () => void;
}

export function ChooseFileStep({ flow, onChooseFile }: ChooseFileStepProps) {
  return (
    <>
      <ScreenScrollView>
        <ImportStatusBanner errorMessage={flow.errorMessage} />
        <Card>
          <Text role="heading" variant="sheetTitle">
            {IMPORT_WORDING.introTitle}
          </Text>
          <Text color="textSecondary">{IMPORT_WORDING.introMessage}</Text>
          <SampleSheetIllustration />
        </Card>
        <Card padding="rows">
          <ListRow icon="document-text-outline" {...IMPORT_WORDING.formatsTip} />
          <ListRow icon="lock-closed-outline" {...IMPORT_WORDING.privacyTip} />
          <ListRow icon="copy-outline" {...IMPORT_WORDING.repeatTip} />
        </Card>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          isLoading={flow.isReading}
          onPress={onChooseFile}
        />
      </ActionBar>
    </>
  );
}
