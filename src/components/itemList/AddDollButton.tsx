import type { ItemStatus } from '@vitrine/domain';
import { getBoxShadow, radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from '../../context/ThemeContext';
import { useRootNavigation } from '../../navigation/routes';
import { useToastHeight } from '../../store/toastStore';
import { usePageGutter } from '../ContentColumn';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The floating button. It moves up to stay clear of a toast. */
export const AddDollButton = memo(function AddDollButton({ status }: { status: ItemStatus }) {
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const right = usePageGutter();
  const toastHeight = useToastHeight();
  const lift = toastHeight === 0 ? 0 : toastHeight + spacing.xxxl;
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-lift, { duration: 180 }) }],
  }));
  return (
    <Animated.View style={[styles.container, { right }, liftStyle]}>
      <Touchable
        aria-label="Add a doll"
        style={styles.button}
        onPress={() => navigation.navigate('AddDoll', { status })}
      >
        <Icon name="add" size={30} color="onPrimary" />
      </Touchable>
    </Animated.View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { position: 'absolute', bottom: spacing.lg },
    button: {
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
      boxShadow: getBoxShadow('large'),
    },
  });
