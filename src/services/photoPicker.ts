import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { detectImageContentType } from './imageContentType';
import { saveJpeg } from './saveJpeg';
import type { PhotoPicker, PhotoSource, PickedPhoto } from './types';

const JPEG_QUALITY = 0.92;
/** At full size, the JPEG of a 48-megapixel HEIC photo can exceed the upload limit. */
const CONVERSION_OPTIONS = { maxEdgePixels: 4096, compress: JPEG_QUALITY };

function launchPicker(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  // At quality 1 the library's file is copied unchanged, but a camera JPEG would be twice the size.
  return source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: JPEG_QUALITY })
    : ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
}

async function readPhoto(uri: string): Promise<PickedPhoto> {
  const bytes = await new File(uri).bytes();
  // Only the content is reliable: Android's picker gives a HEIC file the extension ".jpeg".
  const contentType = detectImageContentType(bytes);
  if (contentType !== null) return { uri, bytes, contentType };
  const { uri: jpegUri } = await saveJpeg(uri, CONVERSION_OPTIONS);
  return { uri: jpegUri, bytes: await new File(jpegUri).bytes(), contentType: 'image/jpeg' };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    try {
      // The system photo picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { kind: 'permissionDenied' };
      }
      const asset = (await launchPicker(source)).assets?.[0];
      if (asset === undefined) return { kind: 'cancelled' };
      return { kind: 'picked', photo: await readPhoto(asset.uri) };
    } catch {
      const message =
        source === 'camera'
          ? "The camera couldn't take a photo. Try again, or choose one from your photos."
          : "This photo couldn't be opened. Choose a JPEG or PNG photo.";
      return { kind: 'rejected', message };
    }
  },
};
