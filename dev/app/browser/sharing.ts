import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../../src/services/types';
import { downloadText, downloadUrl } from './files';

/** Downloads what a phone would share. A report downloads as the HTML that a phone prints. */
export const sharing: Sharing = {
  shareView: async (view) =>
    downloadUrl('Vitrine.png', await captureRef(view, { result: 'data-uri' })),
  shareCsv: async (fileName, csv) => downloadText(fileName, csv, 'text/csv'),
  sharePdf: async (fileName, html) => downloadText(`${fileName}.html`, html, 'text/html'),
};
