import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useStyles } from '../context/ThemeContext';
import { useIsSelecting } from '../store/selectionStore';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { idle: IconName; selected: IconName }> = {
  Collection: { idle: 'albums-outline', selected: 'albums' },
  Wishlist: { idle: 'heart-outline', selected: 'heart' },
  Insights: { idle: 'stats-chart-outline', selected: 'stats-chart' },
  Settings: { idle: 'settings-outline', selected: 'settings' },
};
/** Four labels share one row, so they cannot follow the largest text sizes. */
const MAX_LABEL_SCALE = 1.3;

/** iOS has no trait for `role="tab"`, so VoiceOver would read only the label. */
function describeTab(index: number, tabCount: number) {
  return Platform.OS === 'ios' ? { text: `tab, ${index + 1} of ${tabCount}` } : undefined;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const isSelecting = useIsSelecting();
  if (isSelecting) return null;

  function selectTab({ key, name }: { key: string; name: string }) {
    // A list scrolls to its top when its own tab emits this event.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  const padding = {
    paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, padding]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name as keyof TabParamList];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            accessibilityValue={describeTab(index, state.routes.length)}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icons.selected : icons.idle} size={22} color={color} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
    },
    tab: {
      flex: 1,
      maxWidth: 140,
      minHeight: sizes.tabBar,
      alignItems: 'center',
      gap: spacing.xxs,
      paddingTop: spacing.sm,
    },
    pill: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      overflow: 'hidden',
    },
    selectedPill: { backgroundColor: colors.surfaceMuted },
  });
