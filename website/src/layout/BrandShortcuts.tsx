import { useValueCounts } from '@vitrine/client';
import type { Filter } from '@vitrine/domain';
import { isEqual } from 'es-toolkit';
import { Link, useMatch, useSearchParams } from 'react-router';
import { createListUrl, parseListState } from '../navigation/urls';
import styles from './Sidebar.module.css';

const MAX_SHORTCUT_COUNT = 12;

/** The largest brands of the current list. A link sets that brand's filter, or clears it. */
export function BrandShortcuts() {
  const status = useMatch(createListUrl('wishlist')) ? 'wishlist' : 'owned';
  const isOnListPage = useMatch(createListUrl(status)) !== null;
  const [parameters] = useSearchParams();
  const state = parseListState(isOnListPage ? parameters : new URLSearchParams());
  const otherFilters = state.filters.filter(({ field }) => field !== 'brand');
  const brands = useValueCounts(status, 'brand').slice(0, MAX_SHORTCUT_COUNT);
  if (brands.length === 0) return null;

  return (
    <nav aria-label="Brands" className={styles.brands}>
      <p aria-hidden>Brands</p>
      {brands.map(({ value, count }) => {
        const brandFilter: Filter = { field: 'brand', op: 'eq', value };
        const isSelected = state.filters.some((filter) => isEqual(filter, brandFilter));
        const filters = isSelected ? otherFilters : [...otherFilters, brandFilter];
        return (
          <Link
            key={value}
            to={createListUrl(status, { ...state, filters, dollId: null })}
            className={styles.link}
            aria-current={isSelected || undefined}
          >
            <span className={styles.label}>{value}</span>
            <small>{count.toLocaleString()}</small>
          </Link>
        );
      })}
    </nav>
  );
}
