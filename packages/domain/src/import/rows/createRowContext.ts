import { findBrandSource, listDateValues, type ImportSettings } from '../mapping/importSettings';
import { isNotesColumn, listColumnValues, type ImportTable } from '../mapping/importTable';
import { detectAmountNotation } from './cellAmounts';
import { analyzeDateOrder } from './cellDates';
import { isOwnedChecklist } from './cellKeywords';
import { cleanCellText } from './cellText';
import type { MappedColumn, RowContext } from './readRow';

/** Derives what every row needs from the settings and from whole columns. */
export function createRowContext(
  table: ImportTable,
  settings: ImportSettings,
  currentYear: number,
): RowContext {
  const { targets } = settings;
  const columns = table.columns.flatMap((column): MappedColumn[] => {
    const target = targets[column.index] ?? 'skip';
    if (target === 'skip') return [];
    // Without a header, "Column C" would be a meaningless label.
    const isPlainNotes = target === 'personalNotes' && (!table.headerRow || isNotesColumn(column));
    return [{ ...column, target, isPlainNotes }];
  });
  const amounts = (['purchasePriceCents', 'currentValueCents'] as const).flatMap((target) =>
    listColumnValues(table, targets.indexOf(target)),
  );
  const isChecklist = columns.some(
    ({ target, index, label }) =>
      target === 'status' && isOwnedChecklist(listColumnValues(table, index), label),
  );

  return {
    columns,
    formats: {
      amountNotation: detectAmountNotation(amounts, table.sheet.defaultDecimalSeparator),
      dateOrder: analyzeDateOrder(listDateValues(table, targets)).order ?? settings.dateOrder,
      currentYear,
    },
    defaultBrand: cleanCellText(settings.defaultBrand, false),
    usesManufacturerAsBrand: findBrandSource(table, targets) === 'manufacturer',
    defaultStatus: isChecklist ? 'wishlist' : settings.defaultStatus,
  };
}
