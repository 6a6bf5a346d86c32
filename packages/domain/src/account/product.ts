import { z } from 'zod';

/** The paid packs. Each is the ID of a document in `users/{uid}/entitlements`. */
export const PRODUCTS = ['offline', 'export', 'themes'] as const;
export const productSchema = z.enum(PRODUCTS);
export type Product = z.infer<typeof productSchema>;
