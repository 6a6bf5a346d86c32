import { useItem } from '@vitrine/client';
import { formatVariant, type CatalogDoll, type ItemStatus } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DollSummary } from '../../components/DollSummary';
import type { IconName } from '../../components/Icon';
import { ListStatusBadge } from '../../components/ListStatusBadge';
import { Text } from '../../components/Text';
import { useRootNavigation } from '../../navigation/routes';

const ADD_ICONS: Record<ItemStatus, IconName> = { owned: 'add', wishlist: 'heart-outline' };

interface CatalogResultCardProps {
  doll: CatalogDoll;
  /** The list that the user came from. Its button is the primary one. */
  preferredStatus: ItemStatus;
  pendingStatus: ItemStatus | null;
  canAdd: boolean;
  onAdd: (doll: CatalogDoll, status: ItemStatus) => void;
}

export const CatalogResultCard = memo(function CatalogResultCard({
  doll,
  preferredStatus,
  pendingStatus,
  canAdd,
  onAdd,
}: CatalogResultCardProps) {
  const navigation = useRootNavigation();
  const item = useItem(doll.id);
  const currentStatus = item?.removedAt === null ? item.status : null;
  const variant = formatVariant(doll);

  const renderAddButton = (status: ItemStatus, label: string) => (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${doll.title}`}
      icon={ADD_ICONS[status]}
      size="small"
      variant={currentStatus === null && status === preferredStatus ? 'primary' : 'secondary'}
      isLoading={pendingStatus === status}
      disabled={!canAdd || pendingStatus !== null}
      style={styles.button}
      onPress={() => onAdd(doll, status)}
    />
  );

  return (
    <Card padding="none" style={styles.card}>
      <DollSummary doll={doll} imageKey={doll.imageKey}>
        {variant !== '' && (
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {variant}
          </Text>
        )}
        {currentStatus !== null && <ListStatusBadge status={currentStatus} />}
      </DollSummary>
      <View style={styles.buttons}>
        {renderAddButton('owned', currentStatus === 'owned' ? 'Add another' : 'Add to collection')}
        {currentStatus === null ? (
          renderAddButton('wishlist', 'Add to wishlist')
        ) : (
          <Button
            label="View details"
            accessibilityLabel={`View details: ${doll.title}`}
            size="small"
            variant="text"
            style={styles.button}
            onPress={() => navigation.navigate('DollDetail', { dollId: doll.id })}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md - spacing.xxs, marginBottom: spacing.md, padding: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
