import {
  createAccountIndex,
  createImportPlan,
  getCatalogDoll,
  MATCH_BATCH_SIZE,
  matchImportedDollsResponseSchema,
  parseDolls,
  type DollMatch,
  type ImportPlan,
  type ImportSettings,
  type ImportTable,
  type MatchImportedDollsRequest,
  type ParsedDoll,
} from '@vitrine/domain';
import { chunk } from 'es-toolkit';
import type { RequestResult } from '../requests/requestResult';
import type { Session } from '../session/session';

interface PlanImportOptions {
  table: ImportTable;
  settings: ImportSettings;
  signal: AbortSignal;
  /** Receives the fraction of dolls that have been looked up, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Parses `table` and looks its dolls up in the account and the catalog. It writes nothing. */
export async function planImport(
  session: Session,
  { table, settings, signal, onProgress }: PlanImportOptions,
): Promise<RequestResult<ImportPlan>> {
  const parsedTable = await parseDolls(table, settings, new Date().getFullYear());
  const { owned, wishlist } = session.itemStore.getState();
  const accountIndex = await createAccountIndex([...owned, ...wishlist]);

  const matches = new Map<ParsedDoll, DollMatch>();
  for (const doll of parsedTable.dolls) {
    const item = accountIndex.get(doll.draft.doll.dollId ?? doll.matchKey);
    if (item) matches.set(doll, { kind: 'inAccount', catalogDoll: getCatalogDoll(item) });
  }

  const unmatchedDolls = parsedTable.dolls.filter((doll) => !matches.has(doll));
  const batches = chunk(unmatchedDolls, MATCH_BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    const request: MatchImportedDollsRequest = {
      lookups: batch.map(({ draft, matchKey }) => ({ dollId: draft.doll.dollId, matchKey })),
    };
    const result = await session.callFunction(
      'matchImportedDolls',
      request,
      matchImportedDollsResponseSchema,
    );
    if (result.kind !== 'ok') return result;
    if (signal.aborted) return { kind: 'offline' };

    batch.forEach((doll, index) => {
      const catalogDoll = result.value.matches[index];
      if (!catalogDoll) return;
      const kind = accountIndex.has(catalogDoll.id) ? 'inAccount' : 'inCatalog';
      matches.set(doll, { kind, catalogDoll });
    });
    onProgress((batchIndex + 1) / batches.length);
  }

  const plan = await createImportPlan(parsedTable, (doll) => matches.get(doll) ?? { kind: 'new' });
  return { kind: 'ok', value: plan };
}
