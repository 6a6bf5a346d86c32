import { getBoxShadow, radii, spacing, type Theme } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

/** Centres itself in the available space, and scrolls when that is too small. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      {icon && (
        <View style={styles.arch}>
          <Icon name={icon} size={36} color="primary" />
        </View>
      )}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={illustration ? 'dollTitleLarge' : 'sheetTitle'}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const ARCH_WIDTH = 92;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxl,
      padding: spacing.xxl,
    },
    arch: {
      width: ARCH_WIDTH,
      height: 112,
      alignItems: 'center',
      justifyContent: 'center',
      paddingTop: spacing.sm,
      borderWidth: 4,
      borderColor: colors.surface,
      borderTopLeftRadius: ARCH_WIDTH / 2,
      borderTopRightRadius: ARCH_WIDTH / 2,
      borderBottomLeftRadius: radii.thumbnail,
      borderBottomRightRadius: radii.thumbnail,
      backgroundColor: colors.surfaceMuted,
      boxShadow: getBoxShadow('small'),
    },
    texts: { maxWidth: 320, gap: spacing.sm },
    actions: { minWidth: 240, maxWidth: '100%', gap: spacing.md },
  });
