import { useFormatters } from '@vitrine/client';
import { formatBrandAndYear, getCoverImageKey, listValueFigures, type Item } from '@vitrine/domain';
import { expandOutline } from 'ionicons/icons';
import { useState } from 'react';
import { DollPhoto } from '../../../components/DollPhoto';
import { Icon } from '../../../components/Icon';
import { StatRow } from '../../../components/StatRow';
import { StatusBadge } from '../../../components/StatusBadge';
import styles from './DollHero.module.css';
import { PhotoViewer } from './PhotoViewer';

/** A longer title does not fit beside the photo at the large size. */
const MAX_SHORT_TITLE_LENGTH = 24;
const TONES_BY_TREND = { gain: 'success', loss: 'danger', none: 'neutral' } as const;

export function DollHero({ item }: { item: Item }) {
  const doll = item.catalogDoll;
  const imageKey = getCoverImageKey(item);
  const figures = listValueFigures(item, useFormatters());
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <div className={styles.hero}>
        {imageKey === null ? (
          <div className={styles.photo}>
            <DollPhoto doll={doll} imageKey={null} hasLabel />
          </div>
        ) : (
          <button
            type="button"
            className={styles.photo}
            aria-label="Zoom photo"
            onClick={() => setIsViewerOpen(true)}
          >
            <DollPhoto doll={doll} imageKey={imageKey} />
            <span className={styles.zoomHint}>
              <Icon icon={expandOutline} />
            </span>
          </button>
        )}
        <div className={styles.name}>
          <p>{formatBrandAndYear(doll)}</p>
          <h2 data-is-long={doll.title.length > MAX_SHORT_TITLE_LENGTH}>{doll.title}</h2>
          <StatusBadge status={item.status} />
        </div>
      </div>
      {figures.length > 0 && (
        <div className={styles.figures}>
          <StatRow
            stats={figures.map(({ label, text, trend }) => ({
              label,
              value: text,
              tone: TONES_BY_TREND[trend],
            }))}
          />
        </div>
      )}
      {isViewerOpen && imageKey !== null && (
        <PhotoViewer item={item} initialKey={imageKey} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
