import { IMPORT_WORDING, SAMPLE_SHEET_ROWS } from '@vitrine/domain';
import {
  copyOutline,
  documentTextOutline,
  folderOpenOutline,
  lockClosedOutline,
} from 'ionicons/icons';
import { useState, type DragEvent } from 'react';
import { Card } from '../../components/Card';
import { FileButton } from '../../components/FileButton';
import { SettingRow } from '../../components/SettingRow';
import styles from './ChooseFileStep.module.css';

export const SPREADSHEET_EXTENSIONS = '.csv,.tsv,.txt,.xlsx,.xls';

const TIPS = [
  { icon: documentTextOutline, ...IMPORT_WORDING.formatsTip },
  { icon: lockClosedOutline, ...IMPORT_WORDING.privacyTip },
  { icon: copyOutline, ...IMPORT_WORDING.repeatTip },
];

interface ChooseFileStepProps {
  isReading: boolean;
  onChooseFile: (file: File) => void;
}

export function ChooseFileStep({ isReading, onChooseFile }: ChooseFileStepProps) {
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function handleDragOver(event: DragEvent) {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault();
    setIsDraggedOver(false);
    const file = event.dataTransfer.files[0];
    if (file) onChooseFile(file);
  }

  return (
    <>
      <section
        className={styles.dropZone}
        data-dragged-over={isDraggedOver}
        onDragOver={handleDragOver}
        onDragLeave={() => setIsDraggedOver(false)}
        onDrop={handleDrop}
      >
        <h2>{IMPORT_WORDING.introTitle}</h2>
        <p>{IMPORT_WORDING.introMessage}</p>
        <table aria-hidden>
          <tbody>
            {SAMPLE_SHEET_ROWS.map((cells) => (
              <tr key={cells[0]}>
                {cells.map((cell) => (
                  <td key={cell}>{cell}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
        <FileButton
          size="large"
          icon={folderOpenOutline}
          accept={SPREADSHEET_EXTENSIONS}
          isLoading={isReading}
          onChooseFiles={([file]) => onChooseFile(file)}
        >
          Choose a file
        </FileButton>
        <p>or drop it here</p>
      </section>
      <Card>
        {TIPS.map(({ icon, title, subtitle }) => (
          <SettingRow key={title} icon={icon} title={title} description={subtitle}>
            {null}
          </SettingRow>
        ))}
      </Card>
    </>
  );
}
