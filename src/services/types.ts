import type { Billing, Client, Unsubscribe } from '@vitrine/client';
import type { ImageContentType } from '@vitrine/domain';
import type { Theme } from '@vitrine/theme';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

export interface IdTokenSource {
  /** Resolves to a Google ID token, or to null when the user cancels. Rejects on failure. */
  requestIdToken(): Promise<string | null>;
}

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** A local URI for the preview. It does not outlive the process. */
  uri: string;
  bytes: Uint8Array;
  contentType: ImageContentType;
}

export type PickPhotoResult =
  | { kind: 'picked'; photo: PickedPhoto }
  | { kind: 'cancelled' }
  | { kind: 'permissionDenied' }
  | { kind: 'rejected'; message: string };

export interface PhotoPicker {
  /** Formats other than JPEG and PNG, such as HEIC, are converted to JPEG. Never rejects. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
}

export interface PhotoEncoder {
  /** Resolves to a JPEG `data:` URL no larger than `maxEdgePixels` square. Rejects on failure. */
  encodeDataUrl(uri: string, maxEdgePixels: number): Promise<string>;
}

export interface PickedDocument {
  name: string;
  /** Known before `readBytes`, so that a file over the limit is never loaded. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

/** Each method opens the system share sheet. Cancelling resolves; a failure rejects. */
export interface Sharing {
  /** Shares an image of `view`, which needs `collapsable={false}` on Android. */
  shareView(view: View, message: string): Promise<void>;
  shareCsv(fileName: string, csv: string): Promise<void>;
  /** Prints `html` to a PDF. Images must be `data:` or `https:` URLs: iOS cannot load files. */
  sharePdf(fileName: string, html: string): Promise<void>;
}

/** Acceleration in g, gravity included. */
export interface AccelerationSample {
  x: number;
  y: number;
  z: number;
  /** Monotonic milliseconds. */
  timestampMs: number;
}

export interface Accelerometer {
  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe;
}

export type Orientation = 'portrait' | 'landscape';

export interface OrientationMonitor {
  /** Reports each change of the interface orientation, but not the initial one. */
  subscribe(listener: (orientation: Orientation) => void): Unsubscribe;
}

export type HapticFeedback = 'selection' | 'impact' | 'success';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

/** Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  /** The date that is selected at first; today when null. */
  value: string | null;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface SystemUi {
  /** Matches the keyboard, system dialogs and the window background to `theme`. */
  applyTheme(theme: Theme): void;
  hideSplashScreen(): void;
}

/** Everything that the app takes from its platform. An entry point builds it. */
export interface Services {
  client: Client;
  appVersion: string;
  websiteUrl: string;
  idTokenSource: IdTokenSource;
  billing: Billing;
  photoPicker: PhotoPicker;
  photoEncoder: PhotoEncoder;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  accelerometer: Accelerometer;
  orientationMonitor: OrientationMonitor;
  haptics: Haptics;
  systemSettings: SystemSettings;
  systemUi: SystemUi;
  /** A modal dialog that is open while mounted. Unmount it in `onSelect` and `onDismiss`. */
  DatePicker: ComponentType<DatePickerProps>;
}
