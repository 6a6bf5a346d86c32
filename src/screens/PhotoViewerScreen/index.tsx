import { useItem } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { MissingDollState } from '../../components/MissingDollState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ThemeProvider } from '../../context/ThemeContext';
import type { RootScreenProps } from '../../navigation/routes';
import { PhotoActions } from './PhotoActions';
import { PhotoGallery } from './PhotoGallery';

function listImageKeys({ catalogDoll, photoKeys }: Item): string[] {
  return catalogDoll.imageKey === null ? photoKeys : [catalogDoll.imageKey, ...photoKeys];
}

/** Pages through the catalog photo and the user's own photos, on a dark page in every theme. */
export function PhotoViewerScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PhotoViewer'>) {
  const item = useItem(params.dollId);
  const imageKeys = item ? listImageKeys(item) : [];
  const [requestedIndex, setRequestedIndex] = useState(
    Math.max(imageKeys.indexOf(params.imageKey), 0),
  );
  if (item === undefined) return <MissingDollState title="Photos" />;

  // Removing the last photo leaves the requested index past the end.
  const index = Math.min(requestedIndex, imageKeys.length - 1);
  const imageKey = imageKeys[index];

  return (
    <ThemeProvider themeId="midnight">
      <StatusBar style="light" />
      <Screen>
        <ScreenHeader
          title={imageKeys.length > 1 ? `${index + 1} of ${imageKeys.length}` : 'Photo'}
          leading="close"
          onLeadingPress={navigation.goBack}
        />
        {imageKey === undefined ? (
          <EmptyState
            icon="images-outline"
            title="No photos"
            message="Add one from the doll's page."
          />
        ) : (
          <>
            <PhotoGallery
              title={item.catalogDoll.title}
              imageKeys={imageKeys}
              index={index}
              onIndexChange={setRequestedIndex}
            />
            <PhotoActions item={item} imageKey={imageKey} />
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
