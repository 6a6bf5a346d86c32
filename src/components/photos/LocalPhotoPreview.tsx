import { radii, sizes } from '@vitrine/theme';
import { Image } from 'expo-image';
import { useTheme } from '../../context/ThemeContext';

/** The thumbnail of a photo that is still on the device. */
export function LocalPhotoPreview({ uri, width }: { uri: string; width: number }) {
  const { colors } = useTheme();
  return (
    <Image
      alt="Chosen photo"
      source={uri}
      cachePolicy="none"
      style={{
        width,
        height: width / sizes.photoAspectRatio,
        borderRadius: radii.thumbnail,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}
