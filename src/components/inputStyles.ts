import { radii, sizes, spacing, typography, type Theme } from '@vitrine/theme';
import { StyleSheet } from 'react-native';

/** The frame and text of every input. An inset shadow thickens the border without a layout shift. */
export const createInputStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs + spacing.xxs,
      paddingHorizontal: spacing.md + spacing.xxs,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
    readOnly: { backgroundColor: colors.background, borderColor: colors.border },
    // No lineHeight: on iOS it moves single-line text off centre.
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.heading.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: sizes.input * 2 + spacing.lg,
      paddingVertical: spacing.md,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
  });
