import { spacing } from '@vitrine/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export interface FormFieldProps {
  label: string;
  isLabelHidden?: boolean;
  isRequired?: boolean;
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Places a visible label above an input and its error or hint below it. */
export function FormField({
  label,
  isLabelHidden = false,
  isRequired = false,
  error,
  hint,
  style,
  children,
}: PropsWithChildren<FormFieldProps>) {
  useAnnouncement(error ? `${label}: ${error}` : null);
  const message = error || hint;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color={error ? 'danger' : 'textSecondary'}>
          {isRequired ? `${label} *` : label}
        </Text>
      )}
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="footnote"
          color={error ? 'danger' : 'textSecondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
});
