import { useImageUri, useThemeId } from '@vitrine/client';
import type { CatalogFields } from '@vitrine/domain';
import { getPlaceholderArt, themes } from '@vitrine/theme';
import { useState } from 'react';
import styles from './DollPhoto.module.css';

interface DollPhotoProps {
  doll: Pick<CatalogFields, 'title' | 'brand'>;
  imageKey: string | null;
  /** Captions the placeholder, where it is large enough. */
  hasLabel?: boolean;
}

/** A decorative 3:4 thumbnail that takes the width and corner radius of its parent. */
export function DollPhoto({ doll, imageKey, hasLabel = false }: DollPhotoProps) {
  const uri = useImageUri(imageKey, 'thumbnail');
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === null) return <Placeholder doll={doll} label={hasLabel ? 'No photo yet' : null} />;
  if (uri === failedUri) return <Placeholder doll={doll} label={null} />;
  return (
    <img key={uri} className={styles.photo} src={uri} alt="" onError={() => setFailedUri(uri)} />
  );
}

function Placeholder({ doll, label }: { doll: DollPhotoProps['doll']; label: string | null }) {
  const art = getPlaceholderArt(themes[useThemeId()], doll);
  return (
    <svg
      className={styles.photo}
      style={{ background: `linear-gradient(${art.topColor}, ${art.bottomColor})` }}
      viewBox="0 0 120 160"
      aria-hidden
    >
      <g transform={label ? undefined : 'translate(0 9)'}>
        <path d="M18 128V57a42 42 0 0 1 84 0v71z" fill={art.archColor} stroke={art.lineColor} />
        <path
          d={art.silhouettePath}
          transform="translate(25 32) scale(.58)"
          fill={art.figureColor}
        />
      </g>
      {label && (
        <text x="60" y="147" textAnchor="middle" fill={art.labelColor}>
          {label}
        </text>
      )}
    </svg>
  );
}
