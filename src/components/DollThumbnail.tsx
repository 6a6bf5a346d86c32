import { radii, sizes } from '@vitrine/theme';
import { DollPhoto, type DollPhotoProps } from './DollPhoto';

interface DollThumbnailProps extends Pick<DollPhotoProps, 'imageKey' | 'doll'> {
  width?: number;
}

export function DollThumbnail({ width = 54, ...photoProps }: DollThumbnailProps) {
  const height = width / sizes.photoAspectRatio;
  return <DollPhoto {...photoProps} style={{ width, height, borderRadius: radii.thumbnail }} />;
}
