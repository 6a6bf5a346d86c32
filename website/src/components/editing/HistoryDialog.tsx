import { useCatalogHistory } from '@vitrine/client';
import type { FieldChangeRow, Item } from '@vitrine/domain';
import { arrowForward, arrowUndoOutline, timeOutline } from 'ionicons/icons';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { EmptyState, LoadFailureState } from '../EmptyState';
import { Icon } from '../Icon';
import { PagingButton } from '../PagingButton';
import { Skeleton } from '../Skeleton';
import { ConfirmationDialog } from './ConfirmationDialog';
import { DisplayValueView } from './DisplayValueView';
import styles from './HistoryDialog.module.css';

export function HistoryDialog({ item, onClose }: { item: Item; onClose: () => void }) {
  return (
    <Dialog title="History" description={item.catalogDoll.title} onClose={onClose}>
      <HistoryList dollId={item.dollId} />
    </Dialog>
  );
}

function HistoryList({ dollId }: { dollId: string }) {
  const history = useCatalogHistory(dollId);
  const { status, entries, restoreConfirmation } = history;

  if (status === 'loading') return <Skeleton label="Loading history" shape="row" count={3} />;
  if (status !== 'ready') {
    return <LoadFailureState status={status} subject="the history" onRetry={history.retry} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={timeOutline}
        title="No changes yet"
        message="Corrections to this doll's catalog details will be listed here."
      />
    );
  }
  return (
    <>
      <ol className={styles.entries}>
        {entries.map((entry) => (
          <li key={entry.version}>
            <div className={styles.heading}>
              <h3>{entry.heading}</h3>
              {entry.dateText}
            </div>
            <ChangeList changes={entry.changes} hasOldValues={!entry.isCreation} />
            {history.canRestore(entry) && (
              <Button
                variant="outline"
                icon={arrowUndoOutline}
                onClick={() => history.requestRestore(entry)}
              >
                Restore this version
              </Button>
            )}
          </li>
        ))}
      </ol>
      <PagingButton pages={history} />
      {restoreConfirmation && (
        <ConfirmationDialog confirmation={restoreConfirmation}>
          <ChangeList changes={restoreConfirmation.changes} hasOldValues />
        </ConfirmationDialog>
      )}
    </>
  );
}

interface ChangeListProps {
  changes: FieldChangeRow[];
  hasOldValues: boolean;
}

function ChangeList({ changes, hasOldValues }: ChangeListProps) {
  return (
    <dl className={styles.changes}>
      {changes.map(({ label, oldValue, newValue }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>
            {hasOldValues && (
              <>
                <del>
                  <DisplayValueView value={oldValue} />
                </del>
                <Icon icon={arrowForward} />
                <span className="visually-hidden"> changed to </span>
              </>
            )}
            <DisplayValueView value={newValue} />
          </dd>
        </div>
      ))}
    </dl>
  );
}
