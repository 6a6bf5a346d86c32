import { useConnection, useFormatters } from '@vitrine/client';
import { FIELDS_BY_NAME, listDetailRows, type DetailRow, type Item } from '@vitrine/domain';
import { Button } from '../../../components/Button';
import styles from './DollPanel.module.css';
import { PanelSection } from './PanelSection';

export type DollDialogName = 'personal' | 'catalog' | 'history';

interface DollDetailsProps {
  item: Item;
  onOpenDialog: (dialogName: DollDialogName) => void;
}

export function DollDetails({ item, onOpenDialog }: DollDetailsProps) {
  const formatters = useFormatters();
  const { canEditItems, canEditCatalog } = useConnection();
  // The figures above these sections already show the amounts.
  const personalRows = listDetailRows(item, 'personal', formatters).filter(
    ({ name }) => FIELDS_BY_NAME[name].kind !== 'money',
  );

  return (
    <>
      <PanelSection
        title="Catalog details"
        actions={
          <>
            <Button variant="text" onClick={() => onOpenDialog('history')}>
              History
            </Button>
            <Button
              variant="text"
              aria-label="Edit catalog details"
              disabled={!canEditCatalog}
              onClick={() => onOpenDialog('catalog')}
            >
              Edit
            </Button>
          </>
        }
      >
        <DetailList rows={listDetailRows(item, 'catalog', formatters)} />
      </PanelSection>
      <PanelSection
        title="Personal details"
        actions={
          <Button
            variant="text"
            aria-label="Edit personal details"
            disabled={!canEditItems}
            onClick={() => onOpenDialog('personal')}
          >
            Edit
          </Button>
        }
      >
        <DetailList rows={personalRows} />
      </PanelSection>
    </>
  );
}

function DetailList({ rows }: { rows: DetailRow[] }) {
  return (
    <dl className={styles.details}>
      {rows.map(({ name, label, text, isLongText }) => (
        <div key={name} data-is-long-text={isLongText}>
          <dt>{label}</dt>
          <dd>{text}</dd>
        </div>
      ))}
    </dl>
  );
}
