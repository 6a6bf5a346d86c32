import { getBoxShadow, radii, spacing, type Theme } from '@vitrine/theme';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Divider } from './Divider';
import { Text } from './Text';

interface CardProps {
  title?: string;
  /** Shown opposite `title`. */
  accessory?: ReactNode;
  /** `rows` draws a divider between children. */
  padding?: 'regular' | 'rows' | 'none';
  /** For a card on a sheet or on another card. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

export function Card({
  title,
  accessory,
  padding = 'regular',
  isInset = false,
  style,
  children,
}: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[isInset ? styles.inset : styles.raised, padding !== 'none' && styles[padding], style]}
    >
      {title !== undefined && (
        <View style={[styles.header, padding === 'rows' && styles.headerAboveRows]}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {padding === 'rows' ? insertDividers(children) : children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    raised: {
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: getBoxShadow('small'),
    },
    inset: { borderRadius: radii.button, backgroundColor: colors.background },
    regular: { gap: spacing.md, padding: spacing.lg },
    rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    headerAboveRows: { paddingTop: spacing.md + spacing.xxs },
    title: { flex: 1 },
  });
