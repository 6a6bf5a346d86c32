import { useConnection, useItemActions } from '@vitrine/client';
import {
  CONDITION_LABELS,
  CONDITIONS,
  formatCount,
  LIST_WORDING,
  type Item,
  type ItemStatus,
  type PersonalFields,
} from '@vitrine/domain';
import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/ThemeContext';
import { useSideInsetBleed } from '../../hooks/useSideInsetBleed';
import { ConfirmSheet } from '../ConfirmSheet';
import { OptionSheet } from '../OptionSheet';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { LocationSheet } from './LocationSheet';
import { SelectionAction } from './SelectionAction';
import { useBulkEdit, type BulkProgress } from './useBulkEdit';
import { useSelectedItems } from './useSelectedItems';

/** Undo lasts only as long as its toast, so a larger removal is confirmed first. */
const MAX_UNCONFIRMED_REMOVAL_COUNT = 10;
const CONDITION_OPTIONS = [
  ...CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value] })),
  { value: null, label: 'No condition' },
];

export function SelectionBar({ status, items }: { status: ItemStatus; items: readonly Item[] }) {
  const styles = useStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const sideInsetBleed = useSideInsetBleed();
  const { canEditItems } = useConnection();
  const { moveItems, removeItems, setItemFields } = useItemActions();
  const selectedItems = useSelectedItems(items);
  const { progress, runBulkEdit } = useBulkEdit(selectedItems.length);
  const [openSheet, setOpenSheet] = useState<'location' | 'condition' | 'removal' | null>(null);
  const disabled = !canEditItems || selectedItems.length === 0;
  const dollCount = formatCount(selectedItems.length, 'doll');
  const closeSheet = () => setOpenSheet(null);

  function moveSelection() {
    const otherStatus = status === 'owned' ? 'wishlist' : 'owned';
    void runBulkEdit((options) => moveItems(selectedItems, otherStatus, options));
  }

  function updateSelection(values: Partial<PersonalFields>) {
    closeSheet();
    void runBulkEdit((options) => setItemFields(selectedItems, values, options));
  }

  function removeSelection() {
    closeSheet();
    void runBulkEdit((options) => removeItems(selectedItems, options));
  }

  function requestRemoval() {
    if (selectedItems.length > MAX_UNCONFIRMED_REMOVAL_COUNT) setOpenSheet('removal');
    else removeSelection();
  }

  return (
    <View style={[styles.bar, sideInsetBleed, { paddingBottom }]}>
      {progress ? (
        <SavingProgress {...progress} />
      ) : (
        <View role="toolbar" aria-label="Selected dolls" style={styles.actions}>
          <SelectionAction
            icon={status === 'owned' ? 'heart-outline' : 'albums-outline'}
            label={LIST_WORDING[status].moveLabel}
            disabled={disabled}
            onPress={moveSelection}
          />
          <SelectionAction
            icon="location-outline"
            label="Set location"
            disabled={disabled}
            onPress={() => setOpenSheet('location')}
          />
          <SelectionAction
            icon="ribbon-outline"
            label="Set condition"
            disabled={disabled}
            onPress={() => setOpenSheet('condition')}
          />
          <SelectionAction
            icon="trash-outline"
            label="Remove"
            isDestructive
            disabled={disabled}
            onPress={requestRemoval}
          />
        </View>
      )}
      <LocationSheet
        isOpen={openSheet === 'location'}
        subtitle={`For ${dollCount}`}
        onSave={(storageLocation) => updateSelection({ storageLocation })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'condition'}
        title="Set condition"
        subtitle={`For ${dollCount}`}
        options={CONDITION_OPTIONS}
        onSelect={(condition) => updateSelection({ condition })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'removal'}
        title={`Remove ${dollCount}?`}
        message="They stay in the shared catalog, and you can undo this right afterwards."
        confirmLabel={`Remove ${dollCount}`}
        isDestructive
        onConfirm={removeSelection}
        onClose={closeSheet}
      />
    </View>
  );
}

function SavingProgress({ finishedCount, totalCount }: BulkProgress) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.progress}>
      <Text variant="label">
        Saved {finishedCount.toLocaleString('en-US')} of {formatCount(totalCount, 'doll')}…
      </Text>
      <ProgressBar label="Saving" progress={finishedCount / totalCount} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      marginTop: -radii.sheet,
      paddingTop: spacing.md + spacing.xxs,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    actions: {
      width: '100%',
      maxWidth: sizes.sheetMaxWidth,
      flexDirection: 'row',
      paddingHorizontal: spacing.sm,
    },
    progress: {
      width: '100%',
      maxWidth: sizes.sheetMaxWidth,
      minHeight: 64,
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: sizes.pageGutter,
    },
  });
