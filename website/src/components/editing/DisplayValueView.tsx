import { useImageUri } from '@vitrine/client';
import type { DisplayValue } from '@vitrine/domain';
import styles from './DisplayValueView.module.css';

export function DisplayValueView({ value }: { value: DisplayValue }) {
  if (value.kind === 'photos') {
    return (
      <span role="img" aria-label={value.text} className={styles.photos}>
        {value.imageKeys.map((imageKey) => (
          <Thumbnail key={imageKey} imageKey={imageKey} />
        ))}
      </span>
    );
  }
  return <span className={styles[value.kind]}>{value.text}</span>;
}

function Thumbnail({ imageKey }: { imageKey: string }) {
  return <img src={useImageUri(imageKey, 'thumbnail') ?? undefined} alt="" />;
}
