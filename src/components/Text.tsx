import { typography, type ColorName, type Theme, type TypographyVariant } from '@vitrine/theme';
import { mapValues } from 'es-toolkit';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useStyles } from '../context/ThemeContext';

export const MAX_FONT_SCALE = 2;
/** As in the system's own type ramp, titles and figures grow less than body text. */
const MAX_LARGE_FONT_SCALE = 1.4;
const MIN_LARGE_FONT_SIZE = 20;

export interface TextProps extends NativeTextProps {
  variant?: TypographyVariant;
  color?: ColorName;
  align?: keyof typeof alignmentStyles;
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colorStyles = useStyles(createColorStyles);
  const isLarge = typography[variant].fontSize >= MIN_LARGE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && alignmentStyles[align],
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
}

// Playfair Display draws old-style numerals by default.
const variantStyles = StyleSheet.create(
  mapValues(typography, (font) => ({ ...font, fontVariant: ['lining-nums' as const] })),
);

const alignmentStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const styles = StyleSheet.create({
  // iOS scales only the font, so a fixed line that exceeds its rounded frame ends at 4 points.
  fitted: { lineHeight: undefined },
});

const createColorStyles = ({ colors }: Theme) =>
  StyleSheet.create(mapValues(colors, (color) => ({ color })));
