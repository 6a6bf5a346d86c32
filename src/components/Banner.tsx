import { getTintColor, radii, spacing, type ColorName, type Theme } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

export type BannerTone = 'info' | 'success' | 'warning' | 'danger' | 'inverse';

interface BannerProps {
  title?: string;
  message?: string;
  icon?: IconName;
  tone?: BannerTone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface BannerColors {
  backgroundColor: string;
  titleColor: ColorName;
  messageColor: ColorName;
}

function getBannerColors(theme: Theme, tone: BannerTone): BannerColors {
  const { text, surfaceMuted } = theme.colors;
  switch (tone) {
    case 'inverse':
      return { backgroundColor: text, titleColor: 'background', messageColor: 'background' };
    case 'info':
      return { backgroundColor: surfaceMuted, titleColor: 'primary', messageColor: 'text' };
    default:
      return { backgroundColor: getTintColor(theme, tone), titleColor: tone, messageColor: 'text' };
  }
}

export function Banner({
  title,
  message,
  icon,
  tone = 'info',
  action,
  style,
  children,
}: BannerProps) {
  const { backgroundColor, titleColor, messageColor } = getBannerColors(useTheme(), tone);
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message ?? null) : null);
  const hasLargeText = useHasLargeText();
  const link = action && <TextLink {...action} color={titleColor} />;
  const isLinkStacked = hasLargeText && children !== undefined;
  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.banner, { backgroundColor }, style]}>
      {icon && !hasLargeText && <Icon name={icon} size={22} color={titleColor} />}
      <View style={styles.texts}>
        {title ? (
          <Text variant={tone === 'inverse' ? 'bodyStrong' : 'label'} color={titleColor}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="footnote" color={messageColor}>
            {message}
          </Text>
        ) : null}
        {children}
        {isLinkStacked && <View style={styles.stackedLink}>{link}</View>}
      </View>
      {!isLinkStacked && link}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md + spacing.xxs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
    minHeight: 48,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
  stackedLink: { alignItems: 'flex-start', paddingTop: spacing.sm },
});
