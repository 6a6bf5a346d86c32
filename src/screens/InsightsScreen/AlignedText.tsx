import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '../../components/Text';

interface AlignedTextProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  text: string;
  /** The longest text of the column. An invisible copy gives every row its width at any font size. */
  widestText: string;
}

export function AlignedText({ text, widestText, variant = 'label', ...props }: AlignedTextProps) {
  return (
    <View>
      <Text aria-hidden variant={variant} style={[styles.text, styles.sizer]}>
        {widestText}
      </Text>
      <Text variant={variant} style={styles.text} {...props}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  sizer: { height: 0, opacity: 0 },
});
