import { FlashList } from '@shopify/flash-list';
import { useConnection, type ReviewedPlan } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useContentPadding } from '../../components/ContentColumn';
import { PlannedDollRow } from './PlannedDollRow';
import { ReviewOverview } from './ReviewOverview';

interface ReviewStepProps {
  review: ReviewedPlan;
  onImport: () => void;
}

export function ReviewStep({ review, onImport }: ReviewStepProps) {
  const { canEditCatalog } = useConnection();
  const paddingHorizontal = useContentPadding();
  const { dolls } = review.plan;
  return (
    <>
      <FlashList
        data={dolls}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item, index }) => (
          <PlannedDollRow
            plannedDoll={item}
            isFirst={index === 0}
            isLast={index === dolls.length - 1}
          />
        )}
        ListHeaderComponent={<ReviewOverview review={review} />}
        contentContainerStyle={{ paddingHorizontal, paddingBottom: spacing.xxl }}
      />
      <ActionBar>
        <Button
          label={review.importLabel}
          disabled={!review.canImport || !canEditCatalog}
          onPress={onImport}
        />
      </ActionBar>
    </>
  );
}
