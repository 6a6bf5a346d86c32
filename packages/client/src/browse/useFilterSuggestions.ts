import {
  parseFilterDraft,
  suggestFilters,
  type FilterDraft,
  type FilterSuggestion,
  type ItemStatus,
} from '@vitrine/domain';
import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { useFormatters } from '../hooks/accountHooks';
import { useSession } from '../hooks/ClientProvider';
import { useValueCounts } from './queryHooks';

/** Suggests filters for `draft` from the values that one list holds. */
export function useFilterSuggestions(
  status: ItemStatus,
  draft: FilterDraft,
): (FilterSuggestion & { isSelected: boolean })[] {
  const { decimalSeparator } = useSession().locale;
  const formatters = useFormatters();
  const valueCounts = useValueCounts(status, draft.field);
  return useMemo(() => {
    const result = parseFilterDraft(draft, decimalSeparator);
    return suggestFilters(draft, valueCounts, formatters).map((suggestion) => ({
      ...suggestion,
      isSelected: result.kind === 'valid' && isEqual(result.filter, suggestion.filter),
    }));
  }, [draft, valueCounts, formatters, decimalSeparator]);
}
