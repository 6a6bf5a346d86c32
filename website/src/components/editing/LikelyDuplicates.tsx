import { useAddDoll, useLikelyDuplicates } from '@vitrine/client';
import { formatVariant, type ItemStatus } from '@vitrine/domain';
import { Button } from '../Button';
import { DollSummary } from '../DollSummary';
import styles from './CatalogEditDialog.module.css';
import { ConfirmationDialog } from './ConfirmationDialog';

interface LikelyDuplicatesProps {
  control: Parameters<typeof useLikelyDuplicates>[0];
  status: ItemStatus;
  onAdded: () => void;
}

/** Catalog dolls that resemble the one being created, each of which can be added instead. */
export function LikelyDuplicates({ control, status, onAdded }: LikelyDuplicatesProps) {
  const dolls = useLikelyDuplicates(control);
  const { addDoll, pendingAddition, duplicateOffer } = useAddDoll({ onAdded });
  if (dolls.length === 0) return null;

  return (
    <section className={styles.duplicates} aria-label="Already in the catalog?">
      <h3>Already in the catalog?</h3>
      {dolls.map((doll) => (
        <DollSummary
          key={doll.id}
          doll={doll}
          imageKey={doll.imageKey}
          trailing={
            <Button
              variant="secondary"
              isLoading={pendingAddition?.dollId === doll.id}
              onClick={() => addDoll(doll, status)}
            >
              Add this one
            </Button>
          }
        >
          {formatVariant(doll)}
        </DollSummary>
      ))}
      {duplicateOffer && <ConfirmationDialog confirmation={duplicateOffer} />}
    </section>
  );
}
