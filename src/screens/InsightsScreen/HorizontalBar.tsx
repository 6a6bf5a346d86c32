import { radii } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';

const BAR_HEIGHT = 10;

interface HorizontalBarProps {
  value: number;
  maxValue: number;
  color: string;
  trackColor: string;
}

/** A bar that fills the rest of its row. Any value above 0 stays visible. */
export function HorizontalBar({ value, maxValue, color, trackColor }: HorizontalBarProps) {
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      {value > 0 && (
        <View
          style={[styles.bar, { width: `${(value / maxValue) * 100}%`, backgroundColor: color }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: BAR_HEIGHT, borderRadius: radii.pill },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
});
