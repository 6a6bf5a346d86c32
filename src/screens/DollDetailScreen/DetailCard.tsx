import { useConnection, useFormatters } from '@vitrine/client';
import { listDetailRows, type FieldDefinition, type Item } from '@vitrine/domain';
import { radii, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useStyles } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRootNavigation } from '../../navigation/routes';

const SECTIONS = {
  catalog: { title: 'Catalog details', editRoute: 'CatalogEdit', permission: 'canEditCatalog' },
  personal: {
    title: 'Personal details',
    editRoute: 'PersonalDetailsEdit',
    permission: 'canEditItems',
  },
} as const;

interface DetailCardProps {
  item: Item;
  source: FieldDefinition['source'];
}

export function DetailCard({ item, source }: DetailCardProps) {
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const { title, editRoute, permission } = SECTIONS[source];
  const canEdit = useConnection()[permission];
  const rows = listDetailRows(item, source, useFormatters());
  const hasLargeText = useHasLargeText();
  const orderedRows = [
    ...rows.filter((row) => !row.isLongText),
    ...rows.filter((row) => row.isLongText),
  ];

  const editLink = (
    <TextLink
      label="Edit"
      accessibilityLabel={`Edit: ${title}`}
      disabled={!canEdit}
      onPress={() => navigation.navigate(editRoute, { dollId: item.dollId })}
    />
  );
  return (
    <Card title={title} accessory={editLink}>
      <View style={styles.rows}>
        {orderedRows.map(({ name, label, text, isLongText }) => (
          <View
            key={name}
            accessible
            aria-label={`${label}: ${text}`}
            style={[
              isLongText || hasLargeText ? styles.fullRow : styles.halfRow,
              name === 'personalNotes' && styles.note,
            ]}
          >
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text selectable align="left" variant={isLongText ? 'body' : 'bodyMedium'}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    rows: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
    halfRow: { width: '50%', gap: spacing.xxs, paddingRight: spacing.sm },
    fullRow: { width: '100%', gap: spacing.xxs },
    note: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
  });
