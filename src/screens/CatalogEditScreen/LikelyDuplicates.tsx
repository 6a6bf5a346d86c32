import { useAddDoll, useLikelyDuplicates, type CatalogEditor } from '@vitrine/client';
import { formatVariant, LIST_NAMES, type CatalogDoll, type ItemStatus } from '@vitrine/domain';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { DollSummary } from '../../components/DollSummary';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';

interface LikelyDuplicatesProps {
  form: CatalogEditor['form'];
  status: ItemStatus;
  onAdded: () => void;
}

/**
 * Offers the catalog dolls that resemble the new one. It belongs in the save bar, where it stays
 * visible above the keyboard and moves no field when results arrive.
 */
export function LikelyDuplicates({ form, status, onAdded }: LikelyDuplicatesProps) {
  const dolls = useLikelyDuplicates(form.control);
  const { addDoll, pendingAddition, duplicateOffer } = useAddDoll({ onAdded });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const [closestDoll] = dolls;
  if (closestDoll === undefined) return null;

  const renderAddButton = (doll: CatalogDoll) => (
    <Button
      label="Add"
      accessibilityLabel={`Add to ${LIST_NAMES[status]} instead: ${doll.title}`}
      icon="add"
      size="small"
      isLoading={pendingAddition?.dollId === doll.id}
      disabled={pendingAddition !== null}
      onPress={() => addDoll(doll, status)}
    />
  );

  const otherDollsText = dolls.length > 1 ? ` and ${dolls.length - 1} more` : '';
  return (
    <>
      <Banner
        tone="warning"
        icon="copy-outline"
        title="Already in the catalog?"
        action={{ label: 'Compare', onPress: () => setIsSheetOpen(true) }}
      >
        <Text variant="footnote" numberOfLines={1} ellipsizeMode="middle">
          {closestDoll.title + otherDollsText}
        </Text>
      </Banner>
      <Sheet
        isOpen={isSheetOpen}
        title="Is yours one of these?"
        subtitle="Add it from the catalog instead of creating it again."
        footer={
          <Button
            label="Mine is different"
            variant="secondary"
            onPress={() => setIsSheetOpen(false)}
          />
        }
        onClose={() => setIsSheetOpen(false)}
      >
        {dolls.map((doll) => (
          <DollSummary
            key={doll.id}
            doll={doll}
            imageKey={doll.imageKey}
            trailing={!hasLargeText && renderAddButton(doll)}
          >
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {formatVariant(doll)}
            </Text>
            {hasLargeText && renderAddButton(doll)}
          </DollSummary>
        ))}
      </Sheet>
      <ConfirmationSheet confirmation={duplicateOffer} />
    </>
  );
}
