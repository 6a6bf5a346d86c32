import { pickBy } from 'es-toolkit';

/**
 * Picks the parsed `fields` whose text the user changed. Parsing trims, so comparing parsed values
 * would report an untouched field that was stored with outer whitespace as edited.
 */
export function pickEditedFields<Fields extends Record<string, unknown>>(
  fields: Fields,
  initialValues: Record<keyof Fields, string>,
  currentValues: Record<keyof Fields, string>,
): Partial<Fields> {
  return pickBy(fields, (_value, name) => currentValues[name] !== initialValues[name]);
}
