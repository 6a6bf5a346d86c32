import { useUnavailableSaveWording, type ConflictPrompt } from '@vitrine/client';
import { DISCARD_WORDING } from '@vitrine/domain';
import { cloudOfflineOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Dialog } from '../Dialog';
import { UnsavedChangesGuard } from '../UnsavedChangesGuard';
import { ConflictDialog } from './ConflictDialog';
import styles from './EditorDialog.module.css';

interface Editor {
  save: () => void;
  isSaving: boolean;
  canSave: boolean;
  errorMessage: string | null;
  hasUnsavedChanges: boolean;
  conflict: ConflictPrompt | null;
  dismissConflict: () => void;
}

interface EditorDialogProps {
  editor: Editor;
  title: string;
  saveLabel: string;
  size?: 'medium' | 'large';
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a form: saving, its failure, the conflict prompt and the unsaved-changes guard. */
export function EditorDialog(props: EditorDialogProps) {
  const { editor, title, saveLabel, size, onClose, children } = props;
  const unavailableWording = useUnavailableSaveWording();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = editor.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Dialog
        title={title}
        size={size}
        onClose={requestClose}
        onSubmit={() => editor.save()}
        footer={
          <>
            <Button variant="secondary" size="large" onClick={requestClose}>
              Cancel
            </Button>
            <Button
              type="submit"
              size="large"
              isLoading={editor.isSaving}
              disabled={!editor.canSave && !editor.isSaving}
            >
              {saveLabel}
            </Button>
          </>
        }
      >
        {(!editor.canSave || editor.errorMessage) && (
          <div className={styles.problem}>
            {!editor.canSave ? (
              <Banner tone="danger" icon={cloudOfflineOutline} title={unavailableWording.title}>
                {unavailableWording.message}
              </Banner>
            ) : (
              <Banner tone="danger">{editor.errorMessage}</Banner>
            )}
          </div>
        )}
        {children}
      </Dialog>
      {editor.conflict && (
        <ConflictDialog conflict={editor.conflict} onClose={editor.dismissConflict} />
      )}
      {editor.hasUnsavedChanges && <UnsavedChangesGuard onDiscard={onClose} />}
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...DISCARD_WORDING}
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

/** Two columns of fields. A `FullWidthField` spans both. */
export function FieldGrid({ children }: { children: ReactNode }) {
  return <div className={styles.fields}>{children}</div>;
}

export function FullWidthField({ children }: { children: ReactNode }) {
  return <div className={styles.fullWidth}>{children}</div>;
}

/** A field that spans both columns at phone widths only. */
export function WideField({ children }: { children: ReactNode }) {
  return <div className={styles.wide}>{children}</div>;
}
