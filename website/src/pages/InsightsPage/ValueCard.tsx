import { useFormatters } from '@vitrine/client';
import { formatGain, getCoverImageKey, type CollectionTotals, type Item } from '@vitrine/domain';
import { trendingDown, trendingUp } from 'ionicons/icons';
import { Badge } from '../../components/Badge';
import { DollPhoto } from '../../components/DollPhoto';
import styles from './ValueCard.module.css';

const FANNED_PHOTO_COUNT = 3;

/** `items` supplies the photos that decorate the card. */
export function ValueCard({ totals, items }: { totals: CollectionTotals; items: Item[] }) {
  const { formatMoney } = useFormatters();
  const gain = formatGain(totals, formatMoney);
  const isLoss = totals.gainCents < 0;
  const amounts = { Value: totals.totalValueCents, Cost: totals.totalCostCents };
  const maxCents = Math.max(amounts.Value, amounts.Cost, 1);

  return (
    <section className={styles.card}>
      <div className={styles.headline}>
        <div>
          <h2>Collection value</h2>
          <strong>{formatMoney(totals.totalValueCents)}</strong>
          {gain && (
            <Badge tone={isLoss ? 'danger' : 'success'} icon={isLoss ? trendingDown : trendingUp}>
              {gain.label}
            </Badge>
          )}
        </div>
        <div className={styles.photos}>
          {items.slice(0, FANNED_PHOTO_COUNT).map((item) => (
            <div key={item.dollId}>
              <DollPhoto doll={item.catalogDoll} imageKey={getCoverImageKey(item)} />
            </div>
          ))}
        </div>
      </div>
      <dl className={styles.amounts}>
        {Object.entries(amounts).map(([label, cents]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>
              <span className={styles.track}>
                <span style={{ width: `${(cents / maxCents) * 100}%` }} />
              </span>
              {formatMoney(cents)}
            </dd>
          </div>
        ))}
      </dl>
      {gain && <p>{gain.scope}</p>}
    </section>
  );
}
