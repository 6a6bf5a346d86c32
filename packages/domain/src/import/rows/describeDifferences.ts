import { formatFieldValue, type FieldDefinition, type FieldValue } from '../../fields';
import { formatMoneyInput } from '../../values/money';
import { tokenizeText } from '../../values/text';

const NOTE_FORMATTERS = {
  formatMoney: (cents: number) => formatMoneyInput(cents, '.'),
  formatDate: (calendarDate: string) => calendarDate,
};

type FieldValues = Partial<Record<FieldDefinition['name'], FieldValue>>;

function areEquivalent(first: FieldValue | undefined, second: string | number): boolean {
  if (first === second) return true;
  if (typeof first !== 'string' || typeof second !== 'string') return false;
  return tokenizeText(first).join(' ') === tokenizeText(second).join(' ');
}

/** Returns "Label: value" for each of `fields` whose value in `other` is not that in `kept`. */
export function describeDifferences(
  fields: readonly FieldDefinition[],
  kept: FieldValues,
  other: FieldValues,
): string[] {
  return fields.flatMap((field) => {
    const value = other[field.name] ?? null;
    if (value === null || areEquivalent(kept[field.name], value)) return [];
    return `${field.label}: ${formatFieldValue(field, value, NOTE_FORMATTERS)}`;
  });
}
