import type { ColumnMapping, ImportFlow } from '@vitrine/client';
import { IMPORT_STATUS_OPTIONS, IMPORT_WORDING, type MappingErrors } from '@vitrine/domain';
import { useRef } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useTheme } from '../../context/ThemeContext';
import { ColumnListCard } from './ColumnListCard';
import { ImportStatusBanner } from './ImportStatusBanner';
import { MappingQuestionsCard } from './MappingQuestionsCard';

interface ColumnsStepProps {
  flow: ImportFlow;
  mapping: ColumnMapping;
  errors: MappingErrors;
  onChangeFile: () => void;
}

export function ColumnsStep({ flow, mapping, errors, onChangeFile }: ColumnsStepProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  function showReview() {
    Keyboard.dismiss();
    // Every open question, and so every error, is above the column list.
    scrollViewRef.current?.scrollTo({ y: 0 });
    void flow.showReview();
  }

  const fileAction = flow.isReading ? (
    <ActivityIndicator aria-label="Reading the file" color={colors.primary} />
  ) : (
    <TextLink label="Change" accessibilityLabel="Change file" onPress={onChangeFile} />
  );

  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
        <ImportStatusBanner errorMessage={errors.title ?? flow.errorMessage} />
        <Card padding="rows">
          <ListRow
            icon="document-text-outline"
            title={mapping.fileName}
            subtitle={mapping.sizeText}
            trailing={fileAction}
          />
        </Card>
        <MappingQuestionsCard mapping={mapping} errors={errors} />
        <ColumnListCard mapping={mapping} />
        <Card padding="rows">
          <ListRow
            title={IMPORT_WORDING.headerSwitchLabel}
            subtitle={IMPORT_WORDING.headerSwitchHint}
            trailing={
              <Switch
                label={IMPORT_WORDING.headerSwitchLabel}
                value={mapping.table.headerRow !== null}
                onValueChange={mapping.setHasHeader}
              />
            }
          />
        </Card>
        {!mapping.hasStatusColumn && (
          <Card>
            <FormField label={IMPORT_WORDING.statusLabel} hint={IMPORT_WORDING.statusHint}>
              <SegmentedControl
                label={IMPORT_WORDING.statusLabel}
                options={IMPORT_STATUS_OPTIONS}
                value={mapping.settings.defaultStatus}
                onChange={(defaultStatus) => mapping.changeSettings({ defaultStatus })}
              />
            </FormField>
          </Card>
        )}
        <Text variant="footnote" color="textSecondary" align="center">
          {IMPORT_WORDING.mappingFootnote}
        </Text>
      </ScreenScrollView>
      <ActionBar>
        <Button label={mapping.previewLabel} disabled={flow.isReading} onPress={showReview} />
      </ActionBar>
    </>
  );
}
