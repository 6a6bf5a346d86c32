import { z } from 'zod';
import { createCatalogInputSchema, type CatalogFields } from '../catalog/catalogDoll';
import { optionalIntegerInputSchema, optionalTextInputSchema } from './inputSchemas';

/** Creates the schema that converts the text of Catalog Edit to catalog fields. */
export function createCatalogFormSchema(currentYear: number) {
  const { shape } = createCatalogInputSchema(currentYear);
  return z.object({
    title: shape.title,
    brand: shape.brand,
    line: optionalTextInputSchema.pipe(shape.line),
    type: optionalTextInputSchema.pipe(shape.type),
    year: optionalIntegerInputSchema.pipe(shape.year),
    edition: optionalTextInputSchema.pipe(shape.edition),
    country: optionalTextInputSchema.pipe(shape.country),
    manufacturer: optionalTextInputSchema.pipe(shape.manufacturer),
    stockNumber: optionalTextInputSchema.pipe(shape.stockNumber),
    notes: optionalTextInputSchema.pipe(shape.notes),
  });
}
export type CatalogFormValues = z.input<ReturnType<typeof createCatalogFormSchema>>;
export type CatalogFormFields = z.output<ReturnType<typeof createCatalogFormSchema>>;

export function createCatalogFormValues(fields: CatalogFields): CatalogFormValues {
  return {
    title: fields.title,
    brand: fields.brand,
    line: fields.line ?? '',
    type: fields.type ?? '',
    year: String(fields.year ?? ''),
    edition: fields.edition ?? '',
    country: fields.country ?? '',
    manufacturer: fields.manufacturer ?? '',
    stockNumber: fields.stockNumber ?? '',
    notes: fields.notes ?? '',
  };
}
