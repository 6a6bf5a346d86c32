import { detectImageContentType } from '../../../src/services/imageContentType';
import type { DocumentPicker, PhotoPicker } from '../../../src/services/types';
import { readFileBytes, selectFile } from './files';

/** The preview has no camera, so that source shows the state of a refused permission. */
export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') return { kind: 'permissionDenied' };
    const file = await selectFile('image/jpeg,image/png');
    if (file === null) return { kind: 'cancelled' };
    const bytes = await readFileBytes(file);
    const contentType = detectImageContentType(bytes);
    if (contentType === null) return { kind: 'rejected', message: 'Choose a JPEG or PNG photo.' };
    return { kind: 'picked', photo: { uri: URL.createObjectURL(file), bytes, contentType } };
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await selectFile('');
    return file && { name: file.name, byteCount: file.size, readBytes: () => readFileBytes(file) };
  },
};
