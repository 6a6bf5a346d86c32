import { useItem, usePersonalDetailsEditor } from '@vitrine/client';
import { getCoverImageKey, type Item } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { ConflictSheet } from '../../components/conflicts/ConflictSheet';
import { DollThumbnail } from '../../components/DollThumbnail';
import { SaveBar } from '../../components/forms/SaveBar';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { Icon } from '../../components/Icon';
import { MissingDollState } from '../../components/MissingDollState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { PersonalFieldsCard } from './PersonalFieldsCard';

const TITLE = 'Personal details';
const THUMBNAIL_WIDTH = 42;

function PersonalDetailsForm({ item, onClose }: { item: Item; onClose: () => void }) {
  const editor = usePersonalDetailsEditor({ item, onSaved: onClose, onDiscarded: onClose });
  return (
    <Screen>
      <ScreenHeader title={TITLE} leading="close" onLeadingPress={onClose} />
      <ScreenScrollView>
        <View style={styles.doll}>
          <DollThumbnail
            imageKey={getCoverImageKey(item)}
            doll={item.catalogDoll}
            width={THUMBNAIL_WIDTH}
          />
          <View style={styles.texts}>
            <Text variant="dollTitle" align="left" numberOfLines={2}>
              {item.catalogDoll.title}
            </Text>
            <View style={styles.privacyNote}>
              <Icon name="lock-closed-outline" size={14} color="textSecondary" />
              <Text variant="footnote" color="textSecondary" style={styles.texts}>
                Only you can see these
              </Text>
            </View>
          </View>
        </View>
        <PersonalFieldsCard editor={editor} />
      </ScreenScrollView>
      <SaveBar label="Save" editor={editor} />
      <ConflictSheet editor={editor} />
      <UnsavedChangesGuard hasUnsavedChanges={editor.hasUnsavedChanges} />
    </Screen>
  );
}

export function PersonalDetailsEditScreen({
  navigation,
  route,
}: RootScreenProps<'PersonalDetailsEdit'>) {
  const item = useItem(route.params.dollId);
  if (item === undefined) return <MissingDollState title={TITLE} />;
  return <PersonalDetailsForm item={item} onClose={navigation.goBack} />;
}

const styles = StyleSheet.create({
  doll: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
