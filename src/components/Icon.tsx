import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@vitrine/theme';
import { memo } from 'react';
import { useTheme } from '../context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
