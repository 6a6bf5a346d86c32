import { spacing } from '@vitrine/theme';
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';

const CARD_COUNT = 3;

export function HistorySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading history" style={styles.cards}>
      {range(CARD_COUNT).map((index) => (
        <Card key={index}>
          <Skeleton width="65%" height={18} />
          <Skeleton width="30%" />
          <Skeleton width="80%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
