import type { DisplayValue } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { DollThumbnail } from './DollThumbnail';
import { Text, type TextProps } from './Text';

const THUMBNAIL_WIDTH = 54;
const UNTINTED_DOLL = { title: '', brand: '' };

interface DisplayValueViewProps extends TextProps {
  value: DisplayValue;
}

/** Shows a field's value as text or as thumbnails. */
export function DisplayValueView({ value, ...textProps }: DisplayValueViewProps) {
  if (value.kind === 'text') return <Text {...textProps}>{value.text}</Text>;
  if (value.kind === 'empty') return <Text color="textSecondary">{value.text}</Text>;
  return (
    <View accessible role="img" aria-label={value.text} style={styles.photos}>
      {value.imageKeys.map((imageKey) => (
        <DollThumbnail
          key={imageKey}
          imageKey={imageKey}
          doll={UNTINTED_DOLL}
          width={THUMBNAIL_WIDTH}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
