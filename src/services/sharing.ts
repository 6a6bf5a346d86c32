import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deleteIfExists, getTemporaryDirectory } from './temporaryFiles';
import type { Sharing } from './types';

/** In points. iOS takes margins from this option, and Android from the document's `@page` rule. */
const PDF_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The file stays after the share sheet closes, because on Android the receiver reads it later. */
function prepareSharedFile(fileName: string): File {
  const file = new File(getTemporaryDirectory('Shared'), fileName);
  deleteIfExists(file);
  return file;
}

export const sharing: Sharing = {
  async shareView(view, message) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const file = prepareSharedFile('Vitrine.png');
    file.write(base64, { encoding: 'base64' });
    // expo-sharing sends no text, and React Native's Share sends a file only on iOS.
    if (Platform.OS === 'ios') await Share.share({ message, url: file.uri });
    else await shareAsync(file.uri, { mimeType: 'image/png', dialogTitle: message });
  },

  async shareCsv(fileName, csv) {
    const file = prepareSharedFile(fileName);
    // Bytes, so that the byte order mark does not depend on the native string conversion.
    file.write(new TextEncoder().encode(csv));
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
