import { useConnection, useItem, type useAddDoll } from '@vitrine/client';
import { formatVariant, type CatalogDoll, type ItemStatus } from '@vitrine/domain';
import { add, heartOutline } from 'ionicons/icons';
import { Button, ButtonLink } from '../../components/Button';
import { DollSummary } from '../../components/DollSummary';
import { StatusBadge } from '../../components/StatusBadge';
import { createListUrl } from '../../navigation/urls';
import styles from './AddDollPage.module.css';

interface CatalogResultCardProps {
  doll: CatalogDoll;
  addition: ReturnType<typeof useAddDoll>;
}

export function CatalogResultCard({ doll, addition }: CatalogResultCardProps) {
  const storedItem = useItem(doll.id);
  const item = storedItem?.removedAt === null ? storedItem : undefined;
  const { canEditCatalog } = useConnection();
  const { pendingAddition, addDoll } = addition;

  function getAddButtonProps(status: ItemStatus) {
    return {
      disabled: !canEditCatalog,
      isLoading: pendingAddition?.dollId === doll.id && pendingAddition.status === status,
      onClick: () => addDoll(doll, status),
    };
  }

  return (
    <li className={styles.result}>
      <DollSummary doll={doll} imageKey={doll.imageKey}>
        <span>{formatVariant(doll)}</span>
        {item && <StatusBadge status={item.status} />}
      </DollSummary>
      <div className={styles.actions}>
        <Button
          variant={item?.status === 'owned' ? 'secondary' : 'primary'}
          icon={add}
          {...getAddButtonProps('owned')}
        >
          {item?.status === 'owned' ? 'Add another' : 'Add to collection'}
        </Button>
        {item ? (
          <ButtonLink variant="outline" to={createListUrl(item.status, { dollId: doll.id })}>
            View details
          </ButtonLink>
        ) : (
          <Button variant="secondary" icon={heartOutline} {...getAddButtonProps('wishlist')}>
            Add to wishlist
          </Button>
        )}
      </div>
    </li>
  );
}
