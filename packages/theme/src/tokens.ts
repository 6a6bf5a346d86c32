export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = {
  xs: 4,
  thumbnail: 10,
  input: 14,
  button: 16,
  card: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  pageGutter: 20,
  contentMaxWidth: 680,
  sheetMaxWidth: 560,
  headerButton: 44,
  chip: 36,
  chipHitSlop: 4,
  input: 48,
  button: 52,
  floatingButton: 60,
  tabBar: 52,
  shelfTop: 9,
  shelfEdge: 8,
  photoAspectRatio: 0.75,
} as const;

export const shadows = {
  small: {
    color: '#2E1C0C',
    offsetX: 0,
    offsetY: 2,
    blurRadius: 8,
    opacity: 0.06,
    elevation: 2,
  },
  medium: {
    color: '#2E1C0C',
    offsetX: 0,
    offsetY: 6,
    blurRadius: 16,
    opacity: 0.12,
    elevation: 4,
  },
  large: {
    color: '#2E1C0C',
    offsetX: 0,
    offsetY: 10,
    blurRadius: 28,
    opacity: 0.22,
    elevation: 8,
  },
} as const;

export const tintOpacity = {
  status: 0.1,
  wallTop: 0.07,
  wallBottom: 0.16,
  wallStripe: 0.3,
} as const;
