import { useItem } from '@vitrine/client';
import { getCatalogDoll } from '@vitrine/domain';
import { close, searchOutline } from 'ionicons/icons';
import { useLayoutEffect, useRef, useState } from 'react';
import { IconButton } from '../../../components/Button';
import { CatalogEditDialog } from '../../../components/editing/CatalogEditDialog';
import { HistoryDialog } from '../../../components/editing/HistoryDialog';
import { PersonalDetailsDialog } from '../../../components/editing/PersonalDetailsDialog';
import { EmptyState } from '../../../components/EmptyState';
import { findDollLink } from '../useVirtualDolls';
import { DollActions } from './DollActions';
import { DollDetails, type DollDialogName } from './DollDetails';
import { DollHero } from './DollHero';
import styles from './DollPanel.module.css';
import { MyPhotos } from './MyPhotos';
import { ShareButton } from './ShareButton';

function restoreListFocus(dollId: string): void {
  // The focus falls to the body when it was inside the removed panel.
  if (document.activeElement !== document.body) return;
  const nextElement = findDollLink(dollId) ?? document.getElementById('content');
  nextElement?.focus({ preventScroll: true });
}

export function DollPanel({ dollId, onClose }: { dollId: string; onClose: () => void }) {
  const item = useItem(dollId);
  const isListed = item?.removedAt === null;
  const [dialogName, setDialogName] = useState<DollDialogName | null>(null);
  const closeDialog = () => setDialogName(null);
  const panelRef = useRef<HTMLElement>(null);

  // A passive effect's cleanup can run after the next key press. The microtask runs before it, and
  // after the panel has left the DOM.
  useLayoutEffect(() => {
    panelRef.current?.focus();
    return () => queueMicrotask(() => restoreListFocus(dollId));
  }, [dollId]);

  return (
    <section
      ref={panelRef}
      className={styles.panel}
      aria-label="Doll details"
      tabIndex={-1}
      onKeyDown={(event) => event.key === 'Escape' && onClose()}
    >
      <div className={styles.scroller}>
        <div className={styles.topButtons}>
          {isListed && <ShareButton doll={item.catalogDoll} />}
          <IconButton icon={close} label="Close details" onClick={onClose} />
        </div>
        {isListed ? (
          <>
            <DollHero item={item} />
            <DollDetails item={item} onOpenDialog={setDialogName} />
            <MyPhotos item={item} />
          </>
        ) : (
          <EmptyState
            icon={searchOutline}
            title="Not in your lists"
            message="This doll was removed, or the link is from another account."
          />
        )}
      </div>
      {item && <DollActions item={item} onSaved={onClose} />}
      {/* A form stays open when another device removes the doll, so that no input is lost. */}
      {item && dialogName === 'personal' && (
        <PersonalDetailsDialog item={item} onClose={closeDialog} />
      )}
      {item && dialogName === 'catalog' && (
        <CatalogEditDialog
          target={{ doll: getCatalogDoll(item) }}
          onSaved={closeDialog}
          onClose={closeDialog}
        />
      )}
      {item && dialogName === 'history' && <HistoryDialog item={item} onClose={closeDialog} />}
    </section>
  );
}
