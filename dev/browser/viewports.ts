interface Viewport {
  width: number;
  height: number;
  deviceScaleFactor: number;
  hasTouch: boolean;
  /** Safe-area insets in CSS pixels. */
  insets?: { top: number; right: number; bottom: number; left: number };
}

const TOUCH_SCREEN = { deviceScaleFactor: 2, hasTouch: true };
const MONITOR = { deviceScaleFactor: 1, hasTouch: false };

const VIEWPORTS = {
  phone: {
    width: 390,
    height: 844,
    ...TOUCH_SCREEN,
    insets: { top: 54, right: 0, bottom: 24, left: 0 },
  },
  smallPhone: {
    width: 320,
    height: 568,
    ...TOUCH_SCREEN,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  landscape: {
    width: 844,
    height: 390,
    ...TOUCH_SCREEN,
    insets: { top: 0, right: 54, bottom: 21, left: 54 },
  },
  tablet: {
    width: 820,
    height: 1180,
    ...TOUCH_SCREEN,
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
  phoneBrowser: { width: 360, height: 740, ...TOUCH_SCREEN },
  desktop: { width: 1440, height: 900, ...MONITOR },
  wideDesktop: { width: 1920, height: 1080, ...MONITOR },
} satisfies Record<string, Viewport>;

export type ViewportName = keyof typeof VIEWPORTS;

export function getViewport(name: ViewportName): Viewport {
  return VIEWPORTS[name];
}
