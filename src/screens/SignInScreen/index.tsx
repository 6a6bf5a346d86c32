import { SIGN_IN_WORDING } from '@vitrine/domain';
import { mixColors, sizes, spacing, tintOpacity } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { SignInArtwork } from './SignInArtwork';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { status, signIn } = useSignIn();

  const isLandscape = width > height;
  const wallColor = mixColors(colors.background, colors.shelfEdge, tintOpacity.wallBottom);
  const layout = {
    flexDirection: isLandscape ? 'row' : 'column',
    gap: height * 0.04,
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.xxl,
    paddingLeft: insets.left + spacing.md,
    paddingRight: insets.right + spacing.md,
  } as const;

  return (
    <LinearGradient
      colors={[colors.background, wallColor, colors.background]}
      locations={[0, 0.55, 0.8]}
      style={styles.fill}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, layout]}>
        <SignInArtwork />
        <View style={[styles.column, { gap: height * 0.07 }, isLandscape && styles.fill]}>
          <View style={styles.titles}>
            <Text role="heading" variant="display" align="center">
              Vitrine
            </Text>
            <Text color="textSecondary" align="center" style={styles.tagline}>
              {SIGN_IN_WORDING.tagline}
            </Text>
          </View>
          <View style={styles.actions}>
            {status === 'failed' && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                message={SIGN_IN_WORDING.failureMessage}
              />
            )}
            <Button
              label={SIGN_IN_WORDING.buttonLabel}
              icon="logo-google"
              isLoading={status === 'signingIn'}
              onPress={signIn}
            />
            <View style={styles.note}>
              <Icon name="cloud-done-outline" size={22} color="primary" />
              <Text variant="footnote" color="textSecondary" style={styles.noteText}>
                {SIGN_IN_WORDING.syncNote}
              </Text>
            </View>
          </View>
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: sizes.pageGutter - spacing.md,
  },
  titles: { alignItems: 'center', gap: spacing.sm },
  tagline: { maxWidth: 240 },
  actions: { gap: spacing.lg },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  noteText: { flexShrink: 1, maxWidth: 256 },
});
