import type { ConflictPrompt } from '@vitrine/client';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import styles from './ConflictDialog.module.css';
import { DisplayValueView } from './DisplayValueView';

const SIDES = ['theirs', 'mine'] as const;

interface ConflictDialogProps {
  conflict: ConflictPrompt;
  onClose: () => void;
}

export function ConflictDialog({ conflict, onClose }: ConflictDialogProps) {
  return (
    <Dialog
      title={conflict.title}
      description={conflict.message}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" size="large" onClick={() => conflict.discard()}>
            Discard my changes
          </Button>
          <Button size="large" isLoading={conflict.isSaving} onClick={() => conflict.apply()}>
            {conflict.applyLabel}
          </Button>
        </>
      }
    >
      {conflict.errorMessage && <Banner tone="danger">{conflict.errorMessage}</Banner>}
      {conflict.rows.map((row) => (
        <fieldset key={row.name} className={styles.row}>
          <legend>{row.label}</legend>
          {SIDES.map((side) => (
            <label key={side}>
              <input
                type="radio"
                name={row.name}
                checked={conflict.getSide(row) === side}
                onChange={() => conflict.chooseSide(row, side)}
              />
              <small>{conflict.sideLabels[side]}</small>{' '}
              <DisplayValueView value={row.values[side]} />
            </label>
          ))}
        </fieldset>
      ))}
      {conflict.otherChanges.length > 0 && (
        <div className={styles.otherChanges}>
          <h3>Their other changes, which are kept</h3>
          <dl>
            {conflict.otherChanges.map(({ label, value }) => (
              <div key={label}>
                <dt>{label}</dt>
                <dd>
                  <DisplayValueView value={value} />
                </dd>
              </div>
            ))}
          </dl>
        </div>
      )}
    </Dialog>
  );
}
