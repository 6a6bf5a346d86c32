import { getCoverImageKey, type Item } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { memo } from 'react';
import { DollPhoto } from '../../components/DollPhoto';
import { Shelf } from '../../components/Shelf';
import { DollLink } from './DollLink';
import styles from './DollShelves.module.css';
import { GotItButton } from './GotItButton';
import { computeShelfLayout } from './shelfLayout';
import { useVirtualDolls, type DollListProps } from './useVirtualDolls';

export function DollShelves(list: DollListProps) {
  const { items, openDollId, viewport } = list;
  const hasActions = items[0]?.status === 'wishlist';
  const layout = computeShelfLayout(viewport.width, viewport.remSize, hasActions);
  const { columnCount } = layout;
  const { rows, totalHeight, containerProps } = useVirtualDolls(list, {
    ...layout,
    headerHeight: spacing.xl,
  });

  // Tiles are siblings, not children of rows, so that a tile that changes row is not remounted.
  const tiles = rows.flatMap((row) => {
    const firstIndex = row.index * columnCount;
    return items.slice(firstIndex, firstIndex + columnCount).map((item, columnIndex) => (
      <li
        key={item.dollId}
        aria-posinset={firstIndex + columnIndex + 1}
        aria-setsize={items.length}
        style={{
          top: row.start,
          left: layout.gutter + columnIndex * layout.columnWidth,
          width: layout.tileWidth,
        }}
      >
        <DollTile item={item} isOpen={item.dollId === openDollId} />
      </li>
    ));
  });

  return (
    <div className={styles.wall} style={{ height: totalHeight }} {...containerProps}>
      {rows.map((row) => (
        <div key={row.key} className={styles.shelf} style={{ top: row.start + layout.photoHeight }}>
          <Shelf />
        </div>
      ))}
      <ul aria-label="Dolls">{tiles}</ul>
    </div>
  );
}

const DollTile = memo(function DollTile({ item, isOpen }: { item: Item; isOpen: boolean }) {
  const doll = item.catalogDoll;
  return (
    <>
      <DollLink item={item} isOpen={isOpen} className={styles.tile}>
        <div className={styles.frame}>
          <DollPhoto doll={doll} imageKey={getCoverImageKey(item)} />
        </div>
        <div className={styles.caption}>
          <strong>{doll.title}</strong>
          <p>
            <span>{doll.brand}</span>
            {doll.year !== null && ` · ${doll.year}`}
          </p>
        </div>
        {item.quantity > 1 && <span className={styles.quantity}>×{item.quantity}</span>}
      </DollLink>
      {item.status === 'wishlist' && <GotItButton item={item} variant="outline" />}
    </>
  );
});
