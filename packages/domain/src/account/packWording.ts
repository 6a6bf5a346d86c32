import type { Product } from './product';

export const PACK_WORDING: Record<Product, { name: string; description: string }> = {
  offline: { name: 'Offline', description: 'Every doll and photo, even with no signal.' },
  export: {
    name: 'Export',
    description: 'Your lists as a CSV file, and a report for your insurer.',
  },
  themes: { name: 'Themes', description: 'Four more looks, including a dark one.' },
};
