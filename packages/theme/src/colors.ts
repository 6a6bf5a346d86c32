import type { Theme, ThemeColors } from './themes';
import { shadows, tintOpacity } from './tokens';

export type ColorName = keyof ThemeColors;

type Channels = [red: number, green: number, blue: number];

function parseChannels(hexColor: string): Channels {
  const value = Number.parseInt(hexColor.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Returns `hexColor` as `#RRGGBBAA`. `opacity` is from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  return hexColor.slice(0, 7) + formatChannel(opacity * 255);
}

/** Returns the opaque colour of `overlayColor` drawn at `opacity` over `baseColor`. */
export function mixColors(baseColor: string, overlayColor: string, opacity: number): string {
  const base = parseChannels(baseColor);
  const overlay = parseChannels(overlayColor);
  const channels = ([0, 1, 2] as const).map(
    (index) => base[index] + (overlay[index] - base[index]) * opacity,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Returns the background for text of the colour `colorName` in badges, banners and buttons. */
export function getTintColor({ colors }: Theme, colorName: ColorName): string {
  return mixColors(colors.background, colors[colorName], tintOpacity.status);
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = parseChannels(hexColor).map(linearizeChannel) as Channels;
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two opaque colours, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns a `box-shadow` value, which React Native and CSS both accept. */
export function getBoxShadow(size: keyof typeof shadows): string {
  const { offsetX, offsetY, blurRadius, color, opacity } = shadows[size];
  return `${offsetX}px ${offsetY}px ${blurRadius}px ${withOpacity(color, opacity)}`;
}
