import type { ConflictPrompt } from '@vitrine/client';
import { Sheet } from '../Sheet';
import { ConflictButtons } from './ConflictButtons';
import { ConflictFields } from './ConflictFields';

interface ConflictSheetProps {
  editor: { conflict: ConflictPrompt | null; canSave: boolean; dismissConflict: () => void };
}

/** The conflict prompt of a form. Closing it returns to the form, with everything typed. */
export function ConflictSheet({
  editor: { conflict, canSave, dismissConflict },
}: ConflictSheetProps) {
  if (conflict === null) return null;
  return (
    <Sheet
      isOpen
      title={conflict.title}
      subtitle={conflict.message}
      isDismissible={!conflict.isSaving}
      footer={<ConflictButtons prompt={conflict} canSave={canSave} />}
      onClose={dismissConflict}
    >
      <ConflictFields prompt={conflict} />
    </Sheet>
  );
}
