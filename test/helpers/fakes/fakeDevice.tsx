import { TextInput } from 'react-native';
import type {
  DatePickerProps,
  HapticFeedback,
  Orientation,
  PhotoSource,
  PickedDocument,
  PickPhotoResult,
} from '../../../src/services/types';
import { createEmitter } from './createEmitter';
import { createFakeAccelerometer } from './fakeAccelerometer';

/** A test selects a date with `fireEvent.changeText` and a `YYYY-MM-DD` string. */
function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date picker" defaultValue={value ?? ''} onChangeText={onSelect} />;
}

function createFakeSharing() {
  const sharing = {
    /** While set, each method rejects with it. */
    error: null as Error | null,
    sharedViews: [] as { view: unknown; message: string }[],
    /** `text` is the CSV, or the HTML of a PDF. */
    sharedFiles: [] as { fileName: string; text: string }[],
    async shareView(view: unknown, message: string) {
      if (sharing.error) throw sharing.error;
      sharing.sharedViews.push({ view, message });
    },
    shareCsv: shareFile,
    sharePdf: shareFile,
  };
  async function shareFile(fileName: string, text: string) {
    if (sharing.error) throw sharing.error;
    sharing.sharedFiles.push({ fileName, text });
  }
  return sharing;
}

/** Creates the native services. Each records its calls, or returns the result that a test sets. */
export function createFakeDevice() {
  const orientationEmitter = createEmitter<Orientation>();
  return {
    accelerometer: createFakeAccelerometer(),
    orientationMonitor: { ...orientationEmitter, rotate: orientationEmitter.emit },
    sharing: createFakeSharing(),
    DatePicker: FakeDatePicker,
    photoPicker: {
      nextResult: { kind: 'cancelled' } as PickPhotoResult,
      requestedSources: [] as PhotoSource[],
      async pickPhoto(source: PhotoSource) {
        this.requestedSources.push(source);
        return this.nextResult;
      },
    },
    photoEncoder: { encodeDataUrl: jest.fn(async (uri: string) => `data:,${uri}`) },
    documentPicker: {
      nextDocument: null as PickedDocument | null,
      async pickDocument() {
        return this.nextDocument;
      },
    },
    haptics: {
      played: [] as HapticFeedback[],
      playFeedback(feedback: HapticFeedback) {
        this.played.push(feedback);
      },
    },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    systemUi: { applyTheme: jest.fn(), hideSplashScreen: jest.fn() },
  };
}
