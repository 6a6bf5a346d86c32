import { radii, type Theme } from '@vitrine/theme';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  });
