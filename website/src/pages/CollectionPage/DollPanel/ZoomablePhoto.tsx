import { useImageUri } from '@vitrine/client';
import { add, remove } from 'ionicons/icons';
import { useState } from 'react';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/Button';
import styles from './PhotoViewer.module.css';

const FULL_SIZE = { width: '100%', height: '100%' };

/** Zooms by wheel, pinch, double click, the buttons, and the + and - keys; arrow keys pan. */
export function ZoomablePhoto({
  imageKey,
  description,
}: {
  imageKey: string;
  description: string;
}) {
  const thumbnailUri = useImageUri(imageKey, 'thumbnail') ?? undefined;
  const originalUri = useImageUri(imageKey, 'original') ?? undefined;
  const [originalStatus, setOriginalStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <TransformWrapper keyboard={{ disabled: false }} doubleClick={{ mode: 'toggle' }}>
      {({ zoomIn, zoomOut }) => (
        <div className={styles.stage}>
          <TransformComponent
            wrapperStyle={FULL_SIZE}
            contentStyle={FULL_SIZE}
            wrapperProps={{ role: 'img', 'aria-label': description }}
          >
            {originalStatus !== 'loaded' && <img src={thumbnailUri} alt="" />}
            {originalStatus !== 'failed' && (
              <img
                src={originalUri}
                alt=""
                onLoad={() => setOriginalStatus('loaded')}
                onError={() => setOriginalStatus('failed')}
              />
            )}
          </TransformComponent>
          {originalStatus === 'failed' && (
            <div className={styles.failure}>
              <Banner tone="danger">The full-size photo couldn't be loaded.</Banner>
            </div>
          )}
          <div className={styles.zoomButtons}>
            <IconButton icon={add} label="Zoom in" onClick={() => zoomIn()} />
            <IconButton icon={remove} label="Zoom out" onClick={() => zoomOut()} />
          </div>
        </div>
      )}
    </TransformWrapper>
  );
}
