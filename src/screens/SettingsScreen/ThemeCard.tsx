import { useConnection, useHasPack, useSession } from '@vitrine/client';
import { FREE_THEME_ID, THEME_IDS, type ThemeId } from '@vitrine/domain';
import { spacing, themes, type Theme } from '@vitrine/theme';
import { noop } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { ThemeSwatch } from '../../components/ThemeSwatch';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { usePackGate } from '../../hooks/usePackGate';

export function ThemeCard() {
  const session = useSession();
  const { haptics } = useServices();
  const { canEditItems } = useConnection();
  const hasThemes = useHasPack('themes');
  const runWithPack = usePackGate();

  function selectTheme(themeId: ThemeId) {
    haptics.playFeedback('selection');
    const saveTheme = () => session.updateProfile({ themeId });
    if (themeId === FREE_THEME_ID) saveTheme();
    else runWithPack('themes', saveTheme);
  }

  const unlockLink = <TextLink label="Unlock all" onPress={() => runWithPack('themes', noop)} />;
  return (
    <Card title="Theme" accessory={!hasThemes && unlockLink}>
      <View role="radiogroup" aria-label="Theme" style={styles.tiles}>
        {THEME_IDS.map((themeId) => (
          <ThemeTile
            key={themeId}
            theme={themes[themeId]}
            isLocked={themeId !== FREE_THEME_ID && !hasThemes}
            disabled={!canEditItems}
            onPress={() => selectTheme(themeId)}
          />
        ))}
      </View>
    </Card>
  );
}

interface ThemeTileProps {
  theme: Theme;
  isLocked: boolean;
  disabled: boolean;
  onPress: () => void;
}

function ThemeTile({ theme, isLocked, disabled, onPress }: ThemeTileProps) {
  const isSelected = useTheme().id === theme.id;
  const { primary, surface } = theme.colors;
  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? `${theme.name}, locked` : theme.name}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.swatch}>
        <ThemeSwatch theme={theme} height={82} ringColor={isSelected ? primary : undefined} />
        {(isSelected || isLocked) && (
          <View style={[styles.mark, { backgroundColor: isSelected ? primary : surface }]}>
            <ThemeProvider themeId={theme.id}>
              <Icon
                name={isSelected ? 'checkmark' : 'lock-closed'}
                size={12}
                color={isSelected ? 'onPrimary' : 'primary'}
              />
            </ThemeProvider>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        adjustsFontSizeToFit
      >
        {theme.name}
      </Text>
    </Touchable>
  );
}

const MARK_SIZE = 20;
const SWATCH_MARGIN = 3;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginHorizontal: -SWATCH_MARGIN },
  // A margin instead of a gap, so that a name can be wider than its swatch at 320 points.
  swatch: { marginHorizontal: SWATCH_MARGIN },
  tile: { flex: 1, gap: spacing.xs + spacing.xxs },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_SIZE / 2,
  },
});
