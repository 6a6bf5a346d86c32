import type { LocalPhoto } from '@vitrine/client';
import { useState, type PropsWithChildren } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { PhotoSource } from '../../services/types';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';

const PERMISSION_WORDING: Record<PhotoSource, { title: string; message: string }> = {
  library: {
    title: 'Allow access to your photos',
    message: 'To choose a photo of your doll, allow Vitrine to access your photos in Settings.',
  },
  camera: {
    title: 'Allow access to the camera',
    message: 'To take a photo of your doll, allow Vitrine to use the camera in Settings.',
  },
};

interface PhotoSourceSheetProps {
  isOpen: boolean;
  title: string;
  subtitle: string;
  onPick: (photo: LocalPhoto) => void;
  onError: (message: string) => void;
  onClose: () => void;
}

/** Gets a photo from the camera roll or the camera. Its children are further buttons. */
export function PhotoSourceSheet({
  onPick,
  onError,
  children,
  ...sheetProps
}: PropsWithChildren<PhotoSourceSheetProps>) {
  const { photoPicker, systemSettings } = useServices();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhoto(source: PhotoSource) {
    sheetProps.onClose();
    const result = await photoPicker.pickPhoto(source);
    if (result.kind === 'picked') onPick(result.photo);
    if (result.kind === 'rejected') onError(result.message);
    if (result.kind === 'permissionDenied') setDeniedSource(source);
  }

  function openSettings() {
    setDeniedSource(null);
    void systemSettings.openAppSettings();
  }

  return (
    <>
      <Sheet {...sheetProps}>
        <Button
          label="Choose from photos"
          icon="images-outline"
          onPress={() => void pickPhoto('library')}
        />
        <Button
          label="Take a photo"
          icon="camera-outline"
          variant="secondary"
          onPress={() => void pickPhoto('camera')}
        />
        {children}
      </Sheet>
      {deniedSource !== null && (
        <ConfirmSheet
          {...PERMISSION_WORDING[deniedSource]}
          isOpen
          confirmLabel="Open Settings"
          cancelLabel="Not now"
          onConfirm={openSettings}
          onClose={() => setDeniedSource(null)}
        />
      )}
    </>
  );
}
