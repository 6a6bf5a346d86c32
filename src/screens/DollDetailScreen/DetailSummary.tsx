import { useConnection, useFormatters } from '@vitrine/client';
import {
  CONDITION_LABELS,
  formatBrandAndYear,
  formatCount,
  listValueFigures,
  type Item,
} from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListStatusBadge } from '../../components/ListStatusBadge';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useRootNavigation } from '../../navigation/routes';

const TREND_COLORS = { gain: 'success', loss: 'danger', none: 'text' } as const;
/** A longer title is set in a smaller size, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 60;

export function DetailSummary({ item, onShare }: { item: Item; onShare: () => void }) {
  const navigation = useRootNavigation();
  const { canEditItems } = useConnection();
  const { title, edition } = item.catalogDoll;
  const stats = listValueFigures(item, useFormatters()).map(({ label, text, trend }) => ({
    label,
    value: text,
    color: TREND_COLORS[trend],
  }));

  return (
    <>
      <View style={styles.titles}>
        <Text variant="overline" color="accent" align="left" numberOfLines={2}>
          {formatBrandAndYear(item.catalogDoll)}
        </Text>
        <Text
          role="heading"
          selectable
          align="left"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'dollTitleLarge'}
        >
          {title}
        </Text>
        <View style={styles.badges}>
          <ListStatusBadge status={item.status} />
          {item.quantity > 1 && <Badge label={formatCount(item.quantity, 'piece')} />}
          {item.condition !== null && <Badge label={CONDITION_LABELS[item.condition]} />}
          {edition !== null && <Badge label={edition} />}
        </View>
      </View>
      {stats.length > 0 && <StatRow stats={stats} />}
      <View style={styles.buttons}>
        <Button
          label="Edit personal details"
          icon="create-outline"
          disabled={!canEditItems}
          style={styles.editButton}
          onPress={() => navigation.navigate('PersonalDetailsEdit', { dollId: item.dollId })}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          style={styles.shareButton}
          onPress={onShare}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + spacing.xxs,
    marginTop: spacing.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + spacing.xxs },
  editButton: { flexGrow: 4 },
  shareButton: { flexGrow: 1 },
});
