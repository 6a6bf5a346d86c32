import { useConnection, useIsSynced, useSession, useSyncLabel } from '@vitrine/client';
import { spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';

export function AccountCard() {
  const styles = useStyles(createStyles);
  const { displayName, email } = useSession();
  const name = displayName || email || 'Your account';
  // Destructuring takes a code point, whereas an index would split a surrogate pair.
  const [initial] = name.toUpperCase();

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="sheetTitle" color="onPrimary" maxFontSizeMultiplier={1}>
          {initial}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        {email && email !== name ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
        ) : null}
        <SyncStatus />
      </View>
    </Card>
  );
}

function SyncStatus() {
  const styles = useStyles(createStyles);
  const label = useSyncLabel();
  const isSynced = useIsSynced();
  const { isOffline } = useConnection();
  const color = isSynced ? 'success' : 'textSecondary';
  const waitingIcon = isOffline ? 'cloud-offline-outline' : 'sync-outline';
  return (
    <View style={styles.status}>
      <Icon name={isSynced ? 'cloud-done-outline' : waitingIcon} size={16} color={color} />
      <Text variant="footnote" color={color} style={styles.texts}>
        {label}
      </Text>
    </View>
  );
}

const AVATAR_SIZE = 52;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    avatar: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: AVATAR_SIZE / 2,
      backgroundColor: colors.primary,
    },
    texts: { flex: 1 },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
