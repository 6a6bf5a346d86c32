import { getBoxShadow, radii, spacing, type Theme } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';

interface DialogProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** A centred card in a native modal, open while mounted. Unlike a Sheet, it needs no provider. */
export function Dialog({ onDismiss, children }: DialogProps) {
  const styles = useStyles(createStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <Pressable
          accessible={false}
          aria-hidden
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView style={styles.card} contentContainerStyle={styles.content} bounces={false}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.sm,
      backgroundColor: colors.scrim,
    },
    card: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 360,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: getBoxShadow('large'),
    },
    content: { gap: spacing.sm, padding: spacing.lg },
  });
