import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  createCatalogSearchTerms,
  createDuplicateSearchText,
  findLikelyDuplicates,
  type CatalogDoll,
  type CatalogFormFields,
  type CatalogFormValues,
} from '@vitrine/domain';
import { useWatch, type Control } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useSession } from '../hooks/ClientProvider';
import { CATALOG_QUERY_KEY, searchCatalog } from './catalogRequests';
import { SEARCH_DEBOUNCE_MS } from './useCatalogSearch';

/** Returns the catalog dolls that resemble the new doll being typed into the form of `control`. */
export function useLikelyDuplicates(
  control: Control<CatalogFormValues, unknown, CatalogFormFields>,
): CatalogDoll[] {
  const session = useSession();
  const [title, brand, year, stockNumber] = useWatch({
    control,
    name: ['title', 'brand', 'year', 'stockNumber'],
  });
  const draft = { title, brand, year, stockNumber };
  const [searchText] = useDebounce(createDuplicateSearchText(draft), SEARCH_DEBOUNCE_MS);
  const terms = createCatalogSearchTerms(searchText);

  const { data: page } = useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'duplicates', terms],
    queryFn: () => searchCatalog(session, terms, null),
    enabled: terms.length > 0,
    placeholderData: keepPreviousData,
  });
  return page === undefined || terms.length === 0 ? [] : findLikelyDuplicates(draft, page.dolls);
}
