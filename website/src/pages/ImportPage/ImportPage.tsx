import { useConnection, useImportFlow } from '@vitrine/client';
import { IMPORT_STEP_LABELS, IMPORT_WORDING } from '@vitrine/domain';
import { cloudOfflineOutline } from 'ionicons/icons';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { ChooseFileStep } from './ChooseFileStep';
import { ColumnsStep } from './ColumnsStep';
import styles from './ImportPage.module.css';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

function StepIndicator({ currentIndex }: { currentIndex: number }) {
  return (
    <ol className={styles.steps} aria-label="Import steps">
      {IMPORT_STEP_LABELS.map((label, index) => (
        <li
          key={label}
          data-reached={index <= currentIndex}
          aria-current={index === currentIndex ? 'step' : undefined}
        >
          {label}
        </li>
      ))}
    </ol>
  );
}

export function ImportPage() {
  const flow = useImportFlow();
  const { step, leaveWarning, errorMessage } = flow;
  const { isOffline } = useConnection();

  function chooseFile(file: File) {
    void flow.chooseFile(async () => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  }

  return (
    <Page title="Import" width="narrow">
      {step.name !== 'result' && <StepIndicator currentIndex={step.index} />}
      {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
      {isOffline && !errorMessage && step.name !== 'result' && (
        <Banner tone="warning" icon={cloudOfflineOutline}>
          {IMPORT_WORDING.offlineMessage}
        </Banner>
      )}
      {step.name === 'file' && (
        <ChooseFileStep isReading={flow.isReading} onChooseFile={chooseFile} />
      )}
      {step.name === 'columns' && (
        <ColumnsStep
          flow={flow}
          mapping={step.mapping}
          errors={step.errors}
          onChangeFile={chooseFile}
        />
      )}
      {step.name === 'matching' && (
        <Card title={IMPORT_WORDING.matchingMessage}>
          <ProgressBar label={IMPORT_WORDING.matchingMessage} fraction={step.progress} />
        </Card>
      )}
      {step.name === 'review' && (
        <ReviewStep review={step.review} onBack={flow.showColumns} onImport={flow.startImport} />
      )}
      {step.name === 'result' && <ResultStep run={step.run} onMatchAgain={flow.showColumns} />}
      {leaveWarning !== null && (
        <UnsavedChangesGuard wording={{ ...IMPORT_WORDING.leaveQuestion, message: leaveWarning }} />
      )}
    </Page>
  );
}
