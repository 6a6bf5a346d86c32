import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function RowSpinner() {
  return <ActivityIndicator aria-label="Working" color={useTheme().colors.primary} />;
}
