import {
  UNDO_IMPORT_WORDING,
  useImportResult,
  type ImportResult,
  type ImportRun,
} from '@vitrine/client';
import { arrowUndoOutline, checkmark, cloudUploadOutline, pauseOutline } from 'ionicons/icons';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { RejectedRowsBanner } from './RejectedRowsBanner';

const STATUS_ICONS: Record<ImportResult['status'], string> = {
  importing: cloudUploadOutline,
  interrupted: pauseOutline,
  imported: checkmark,
  undoing: arrowUndoOutline,
  undoInterrupted: pauseOutline,
  undone: arrowUndoOutline,
};

export function ResultStep({ run, onMatchAgain }: { run: ImportRun; onMatchAgain: () => void }) {
  const result = useImportResult(run);
  const { status, title, progress, errorMessage, mainAction } = result;
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);

  function confirmUndo() {
    setIsConfirmingUndo(false);
    void run.undoImport();
  }

  return (
    <>
      {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
      <Card>
        <p role="status" className="visually-hidden">
          {title}
        </p>
        <EmptyState icon={STATUS_ICONS[status]} title={title} message={result.message}>
          {status === 'imported' ? (
            <ButtonLink
              size="large"
              to={result.mainStatus === 'owned' ? '/collection' : '/wishlist'}
            >
              {mainAction.label}
            </ButtonLink>
          ) : (
            <Button
              size="large"
              variant={status === 'importing' ? 'secondary' : 'primary'}
              isLoading={result.isMainActionPending}
              onClick={mainAction.perform ?? onMatchAgain}
            >
              {mainAction.label}
            </Button>
          )}
          {result.canUndo && (
            <Button size="large" variant="secondary" onClick={() => setIsConfirmingUndo(true)}>
              Undo import
            </Button>
          )}
        </EmptyState>
        {progress !== null && <ProgressBar label={title} fraction={progress} />}
      </Card>
      <RejectedRowsBanner title={result.rejectedRowsTitle} rows={result.rejectedRows} />
      {isConfirmingUndo && (
        <ConfirmDialog
          {...UNDO_IMPORT_WORDING}
          isDestructive
          onConfirm={confirmUndo}
          onCancel={() => setIsConfirmingUndo(false)}
        />
      )}
    </>
  );
}
