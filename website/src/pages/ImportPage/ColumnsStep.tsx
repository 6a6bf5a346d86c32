import type { ColumnMapping, ImportFlow } from '@vitrine/client';
import { IMPORT_WORDING, type MappingErrors } from '@vitrine/domain';
import { documentTextOutline } from 'ionicons/icons';
import { useRef } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FileButton } from '../../components/FileButton';
import { SettingRow } from '../../components/SettingRow';
import { SPREADSHEET_EXTENSIONS } from './ChooseFileStep';
import { ColumnTable } from './ColumnTable';
import styles from './ImportPage.module.css';
import { MappingOptions } from './MappingOptions';

interface ColumnsStepProps {
  flow: ImportFlow;
  mapping: ColumnMapping;
  errors: MappingErrors;
  onChangeFile: (file: File) => void;
}

export function ColumnsStep({ flow, mapping, errors, onChangeFile }: ColumnsStepProps) {
  const fileCardRef = useRef<HTMLDivElement>(null);

  function showReview() {
    // Every open question, and so every error, is above the column table.
    fileCardRef.current?.scrollIntoView({ block: 'end' });
    void flow.showReview();
  }

  return (
    <>
      <div ref={fileCardRef}>
        <Card>
          <SettingRow
            icon={documentTextOutline}
            title={mapping.fileName}
            description={mapping.sizeText}
          >
            <FileButton
              variant="text"
              aria-label="Change file"
              accept={SPREADSHEET_EXTENSIONS}
              isLoading={flow.isReading}
              onChooseFiles={([file]) => onChangeFile(file)}
            >
              Change
            </FileButton>
          </SettingRow>
        </Card>
      </div>
      {errors.title && <Banner tone="danger">{errors.title}</Banner>}
      <MappingOptions mapping={mapping} errors={errors} />
      <ColumnTable mapping={mapping} />
      <p className={styles.footnote}>{IMPORT_WORDING.mappingFootnote}</p>
      <div className={styles.actions}>
        <Button size="large" disabled={flow.isReading} onClick={showReview}>
          {mapping.previewLabel}
        </Button>
      </div>
    </>
  );
}
