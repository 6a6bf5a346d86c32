import type { ViewMode } from '@vitrine/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import styles from './DollViewport.module.css';
import type { Viewport } from './useVirtualDolls';

interface DollViewportProps {
  viewMode: ViewMode;
  renderContent: (viewport: Viewport) => ReactNode;
}

function measureViewport(element: HTMLElement): Viewport {
  const remSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return { element, width: element.clientWidth, remSize };
}

/** The scrolling area of a list. Its content renders once the area has been measured. */
export function DollViewport({ viewMode, renderContent }: DollViewportProps) {
  const [viewport, setViewport] = useState<Viewport | null>(null);

  const observeElement = useCallback((element: HTMLDivElement) => {
    // The synchronous render avoids one painted frame with the previous column count.
    const observer = new ResizeObserver(() =>
      flushSync(() => setViewport(measureViewport(element))),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <div ref={observeElement} className={styles[viewMode]}>
      {viewport && renderContent(viewport)}
    </div>
  );
}
