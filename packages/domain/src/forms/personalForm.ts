import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { personalFieldsSchema, type PersonalFields } from '../items/item';
import { MAX_QUANTITY } from '../limits';
import { formatMoneyInput, type DecimalSeparator } from '../values/money';
import {
  createOptionalMoneyInputSchema,
  optionalIntegerInputSchema,
  optionalTextInputSchema,
} from './inputSchemas';

/** Creates the schema that converts the text of Personal Details Edit to personal fields. */
export function createPersonalFormSchema(decimalSeparator: DecimalSeparator) {
  const { shape } = personalFieldsSchema;
  const moneyInputSchema = createOptionalMoneyInputSchema(decimalSeparator);
  return z.object({
    purchasePriceCents: moneyInputSchema.pipe(shape.purchasePriceCents),
    currentValueCents: moneyInputSchema.pipe(shape.currentValueCents),
    purchaseDate: optionalTextInputSchema.pipe(shape.purchaseDate),
    quantity: optionalIntegerInputSchema.transform((count) => count ?? NaN).pipe(shape.quantity),
    condition: optionalTextInputSchema.pipe(shape.condition),
    storageLocation: optionalTextInputSchema.pipe(shape.storageLocation),
    personalNotes: optionalTextInputSchema.pipe(shape.personalNotes),
  });
}
/** Every value is text, and an empty field is `''`. */
export type PersonalFormValues = z.input<ReturnType<typeof createPersonalFormSchema>>;

export function createPersonalFormValues(
  fields: PersonalFields,
  decimalSeparator: DecimalSeparator,
): PersonalFormValues {
  const formatCents = (cents: number | null) =>
    cents === null ? '' : formatMoneyInput(cents, decimalSeparator);
  return {
    purchasePriceCents: formatCents(fields.purchasePriceCents),
    currentValueCents: formatCents(fields.currentValueCents),
    purchaseDate: fields.purchaseDate ?? '',
    quantity: String(fields.quantity),
    condition: fields.condition ?? '',
    storageLocation: fields.storageLocation ?? '',
    personalNotes: fields.personalNotes ?? '',
  };
}

/** Returns the text of the quantity field after a press on its stepper. */
export function stepQuantityText(quantityText: string, step: 1 | -1): string {
  const quantity = optionalIntegerInputSchema.parse(quantityText) || 0;
  return String(clamp(quantity + step, 1, MAX_QUANTITY));
}
