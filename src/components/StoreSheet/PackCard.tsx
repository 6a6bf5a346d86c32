import { useHasPack } from '@vitrine/client';
import { FREE_THEME_ID, PACK_WORDING, THEME_IDS, type Product } from '@vitrine/domain';
import { getBoxShadow, radii, sizes, spacing, themes, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePurchases } from '../../context/PurchasesContext';
import { useStyles } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { ThemeSwatch } from '../ThemeSwatch';

const PACK_ICONS: Record<Product, IconName> = {
  offline: 'cloud-offline-outline',
  export: 'download-outline',
  themes: 'color-palette-outline',
};
const PAID_THEMES = THEME_IDS.filter((id) => id !== FREE_THEME_ID).map((id) => themes[id]);

interface PackCardProps {
  product: Product;
  /** Undefined when the store does not offer the pack or has not answered. */
  formattedPrice: string | undefined;
  isPriceLoading: boolean;
  isBuying: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export function PackCard(props: PackCardProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const { name, description } = PACK_WORDING[props.product];
  return (
    <Card isInset style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.summary, hasLargeText && styles.fullWidthSummary]}>
          <View style={styles.arch}>
            <Icon name={PACK_ICONS[props.product]} color="primary" />
          </View>
          <View style={styles.fill}>
            <Text variant="heading">{name}</Text>
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          </View>
        </View>
        <View>
          <PackAction {...props} />
        </View>
      </View>
      {props.product === 'themes' && (
        <View style={styles.swatches}>
          {PAID_THEMES.map((theme) => (
            <View key={theme.id} style={styles.swatch}>
              <ThemeSwatch theme={theme} height={82} />
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1}
              >
                {theme.name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

function PackAction(props: PackCardProps) {
  const { product, formattedPrice, isPriceLoading, isBuying, disabled, onBuy } = props;
  const isOwned = useHasPack(product);
  const purchaseState = useStore(
    usePurchases().manager.openPurchaseStore,
    ({ purchases }) => purchases.find((purchase) => purchase.product === product)?.state,
  );

  if (isOwned) return <Badge label="Owned" tone="success" icon="checkmark" />;
  if (!isBuying && (purchaseState === 'pending' || purchaseState === 'purchased')) {
    const label = purchaseState === 'pending' ? 'Pending' : 'Confirming';
    return <Badge label={label} tone="warning" icon="time-outline" />;
  }
  if (isPriceLoading) return <Skeleton width={88} height={sizes.touchTarget} radius={radii.pill} />;
  if (formattedPrice === undefined) return null;
  return (
    <Button
      label={`Buy ${formattedPrice}`}
      accessibilityLabel={`Buy ${PACK_WORDING[product].name} for ${formattedPrice}`}
      size="small"
      isLoading={isBuying}
      disabled={disabled}
      onPress={onBuy}
    />
  );
}

const ARCH_WIDTH = 44;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { padding: spacing.md },
    // The action wraps below the summary on a narrow screen or with large text.
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.sm,
    },
    summary: {
      flexGrow: 1,
      flexBasis: 190,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    fullWidthSummary: { flexBasis: '100%' },
    fill: { flex: 1 },
    arch: {
      width: ARCH_WIDTH,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.thumbnail,
      borderTopLeftRadius: ARCH_WIDTH / 2,
      borderTopRightRadius: ARCH_WIDTH / 2,
      backgroundColor: colors.surface,
      boxShadow: getBoxShadow('small'),
    },
    swatches: { flexDirection: 'row', gap: spacing.sm },
    swatch: { flex: 1, gap: spacing.xs + spacing.xxs },
  });
