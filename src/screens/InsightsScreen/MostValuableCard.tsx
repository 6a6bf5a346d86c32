import { useFormatters } from '@vitrine/client';
import { getCoverImageKey, type Item } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DollSummary } from '../../components/DollSummary';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface MostValuableCardProps {
  items: readonly Item[];
  onOpenItem: (item: Item) => void;
}

export function MostValuableCard({ items, onOpenItem }: MostValuableCardProps) {
  const { formatMoney } = useFormatters();
  return (
    <Card title="Most valuable" padding="rows">
      {items.map((item) => {
        const value = formatMoney(item.currentValueCents ?? 0);
        return (
          <Touchable
            key={item.dollId}
            aria-label={`${item.catalogDoll.title}, ${value}`}
            style={styles.row}
            onPress={() => onOpenItem(item)}
          >
            <DollSummary
              doll={item.catalogDoll}
              imageKey={getCoverImageKey(item)}
              trailing={<Text variant="bodyStrong">{value}</Text>}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + spacing.xxs },
});
