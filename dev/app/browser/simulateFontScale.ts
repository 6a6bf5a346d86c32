import { Dimensions, type TextProps } from 'react-native';

/** React Native for Web gives a `Text` a direction, and renders a nested one as a `span`. */
const TEXT_SELECTOR = '[dir="auto"], span, input, textarea';
const SHRINK_STEP = 0.05;
const DEFAULT_MIN_FONT_SCALE = 0.5;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** The scaling props never reach the DOM, so they are read from the component above `element`. */
function getTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return ?? null;
  // A string type is the parent element, where this element's components end.
  while (fiber !== null && typeof fiber.type !== 'string') {
    const props = fiber.memoizedProps ?? {};
    if ('allowFontScaling' in props || 'maxFontSizeMultiplier' in props) return props;
    fiber = fiber.return;
  }
  return {};
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const props = getTextProps(element);
  if (props.allowFontScaling === false) return;
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;

  if (!props.adjustsFontSizeToFit) return;
  const minScale = scale * (props.minimumFontScale ?? DEFAULT_MIN_FONT_SCALE);
  for (let fitScale = scale; fitScale >= minScale; fitScale -= SHRINK_STEP) {
    element.style.fontSize = `calc(${fontSize} * ${fitScale})`;
    if (element.scrollWidth <= element.clientWidth) break;
  }
}

/** Approximates the system's text size, which React Native for Web fixes at 1. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      scaleText(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
