import { z } from 'zod';

export const THEME_IDS = ['walnut', 'blossom', 'seaside', 'frost', 'midnight'] as const;
export type ThemeId = (typeof THEME_IDS)[number];
/** Every other theme needs the Themes pack. */
export const FREE_THEME_ID: ThemeId = 'walnut';

export const viewModeSchema = z.enum(['library', 'list']);
export type ViewMode = z.infer<typeof viewModeSchema>;

/** The settings in `users/{uid}`. The document also holds `displayName` and `createdAt`. */
export const profileSchema = z.object({
  themeId: z.enum(THEME_IDS),
  ignoreArticles: z.boolean(),
  viewMode: viewModeSchema,
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
});
export type Profile = z.infer<typeof profileSchema>;

export function createDefaultProfile(currencyCode: string): Profile {
  return { themeId: FREE_THEME_ID, ignoreArticles: true, viewMode: 'library', currencyCode };
}
