import {
  createInsuranceReport,
  createReportSummary,
  formatCount,
  listReportPhotoKeys,
  renderReportHtml,
  type ItemQuery,
} from '@vitrine/domain';
import { partition } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useVisibleItems } from '../browse/queryHooks';
import { useFormatters, useProfile } from '../hooks/accountHooks';
import { useSession } from '../hooks/ClientProvider';
import { useCollectionStatus } from '../hooks/syncHooks';
import { loadReportPhotos } from './loadReportPhotos';

/** How a platform turns the report into a PDF. */
export interface ReportPrinter {
  maxPhotoCount: number;
  /** Resolves to a `src` that the print renderer can show without waiting for the network. */
  loadPhoto(uri: string): Promise<string>;
  printDocument(title: string, html: string): Promise<void>;
}

export type ReportState =
  | { kind: 'idle' }
  | { kind: 'unavailable'; message: string }
  | { kind: 'working'; message: string; fraction: number }
  | { kind: 'photosMissing'; message: string }
  | { kind: 'failed'; message: string };

function getUnavailableMessage(
  counts: { dollCount: number; photoCount: number; maxPhotoCount: number } | null,
): string | null {
  if (counts === null) return 'Your collection hasn’t loaded yet. Check your connection.';
  if (counts.dollCount === 0)
    return 'There are no dolls to list. Add a doll, or clear the search and filters.';
  if (counts.photoCount <= counts.maxPhotoCount) return null;
  const limit = formatCount(counts.maxPhotoCount, 'photo');
  return `A report made here holds up to ${limit}. Filter your collection to make it in parts, or make it on the website.`;
}

/** Prints the owned dolls that match `query`. Unmounting cancels a report in progress. */
export function useInsuranceReport(
  query: ItemQuery,
  printer: ReportPrinter,
  onPrinted: () => void,
) {
  const { displayName, email, mediaStore, offlinePhotos } = useSession();
  const { currencyCode } = useProfile();
  const formatters = useFormatters();
  const isCollectionReady = useCollectionStatus() === 'ready';
  const items = useVisibleItems('owned', query);
  const photoKeys = useMemo(() => listReportPhotoKeys(items), [items]);
  const summary = useMemo(
    () => createReportSummary(items, query, formatters),
    [items, query, formatters],
  );

  const [state, setState] = useState<ReportState>({ kind: 'idle' });
  // Kept across attempts, so that a retry loads only the missing photos.
  const [photoSources] = useState(() => new Map<string, string>());
  const attemptRef = useRef<AbortController>(null);
  useEffect(() => () => attemptRef.current?.abort(), []);

  const listMissingKeys = () => photoKeys.filter((key) => !photoSources.has(key));
  const getLocalUri = (key: string) => offlinePhotos.getLocalUri(key, 'thumbnail');

  function showPhotoProgress(): void {
    const message = `Loading photos: ${photoSources.size} of ${photoKeys.length}`;
    setState({ kind: 'working', message, fraction: photoSources.size / photoKeys.length });
  }

  function loadMissingPhotos(signal: AbortSignal): Promise<void> {
    // Downloaded photos come first, because a stalled connection ends the loading.
    const orderedKeys = partition(listMissingKeys(), (key) => getLocalUri(key) !== null).flat();
    return loadReportPhotos(orderedKeys, {
      loadPhoto: (key) =>
        printer.loadPhoto(getLocalUri(key) ?? mediaStore.urlFor(key, 'thumbnail')),
      onPhotoLoaded(key, source) {
        photoSources.set(key, source);
        showPhotoProgress();
      },
      signal,
    });
  }

  async function printWithLoadedPhotos(): Promise<void> {
    setState({ kind: 'working', message: 'Laying out the pages…', fraction: 1 });
    const ownerName = displayName ?? email;
    const options = { query, formatters, ownerName, currencyCode, now: Date.now() };
    const report = createInsuranceReport(items, options);
    try {
      await printer.printDocument(report.title, renderReportHtml(report, photoSources));
    } catch {
      return setState({ kind: 'failed', message: 'The report couldn’t be created. Try again.' });
    }
    onPrinted();
  }

  async function printReport(): Promise<void> {
    const { signal } = (attemptRef.current = new AbortController());
    if (photoKeys.length > 0) showPhotoProgress();
    await loadMissingPhotos(signal);
    if (signal.aborted) return;

    const missingCount = listMissingKeys().length;
    if (missingCount === 0) return printWithLoadedPhotos();
    const message = `${formatCount(missingCount, 'photo')} couldn’t be loaded. Check your connection.`;
    setState({ kind: 'photosMissing', message });
  }

  const counts = {
    dollCount: items.length,
    photoCount: photoKeys.length,
    maxPhotoCount: printer.maxPhotoCount,
  };
  const unavailableMessage = getUnavailableMessage(isCollectionReady ? counts : null);
  const visibleState: ReportState =
    unavailableMessage === null ? state : { kind: 'unavailable', message: unavailableMessage };
  return {
    summary: isCollectionReady && items.length > 0 ? summary : null,
    state: visibleState,
    printReport,
    printWithLoadedPhotos,
  };
}
