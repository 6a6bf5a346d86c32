import {
  useAddDoll,
  useConnection,
  useLikelyDuplicates,
  type CatalogEditor,
} from '@vitrine/client';
import { formatVariant, LIST_NAMES, type ItemStatus } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { DollSummary } from '../../components/DollSummary';
import { Text } from '../../components/Text';

const THUMBNAIL_WIDTH = 42;

interface LikelyDuplicatesProps {
  form: CatalogEditor['form'];
  status: ItemStatus;
  onAdded: () => void;
}

/** Offers the catalog dolls that resemble the new one, so that it is not created twice. */
export function LikelyDuplicates({ form, status, onAdded }: LikelyDuplicatesProps) {
  const dolls = useLikelyDuplicates(form.control);
  const { addDoll, pendingAddition, duplicateOffer } = useAddDoll({ onAdded });
  const { canEditCatalog } = useConnection();
  if (dolls.length === 0) return null;

  return (
    <Card isInset padding="none" style={styles.card}>
      <View>
        <Text role="heading" variant="label" color="primary">
          Already in the catalog?
        </Text>
        <Text variant="footnote" color="textSecondary">
          If yours is here, add it instead of creating it again.
        </Text>
      </View>
      {dolls.map((doll) => (
        <DollSummary
          key={doll.id}
          doll={doll}
          imageKey={doll.imageKey}
          thumbnailWidth={THUMBNAIL_WIDTH}
          trailing={
            <Button
              label="Add"
              accessibilityLabel={`Add to ${LIST_NAMES[status]} instead: ${doll.title}`}
              size="small"
              variant="secondary"
              isLoading={pendingAddition?.dollId === doll.id}
              disabled={!canEditCatalog || pendingAddition !== null}
              onPress={() => addDoll(doll, status)}
            />
          }
        >
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {formatVariant(doll)}
          </Text>
        </DollSummary>
      ))}
      <ConfirmationSheet confirmation={duplicateOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
