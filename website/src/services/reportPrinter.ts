import type { ReportPrinter } from '@vitrine/client';

/** Prints through the browser's dialog, which offers "Save as PDF". */
export const reportPrinter: ReportPrinter = {
  maxPhotoCount: Infinity,

  /** Fills the HTTP cache, from which the printed document then reads `uri`. */
  loadPhoto: (uri) =>
    new Promise((resolve, reject) => {
      Object.assign(new Image(), { onload: () => resolve(uri), onerror: reject, src: uri });
    }),

  async printDocument(title, html) {
    const frame = document.createElement('iframe');
    // Firefox does not print a frame with `display: none`.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
      document.body.append(Object.assign(frame, { title, srcdoc: html, onload: resolve }));
    });

    // Browsers suggest the top document's title as the file name.
    const pageTitle = document.title;
    document.title = title;
    frame.contentWindow?.print();
    document.title = pageTitle;

    // In some browsers `print` returns while its dialog still reads the frame, and `afterprint` is
    // not always sent. Input in the page proves that the dialog has closed.
    for (const eventName of ['pointerdown', 'keydown']) {
      document.addEventListener(eventName, () => frame.remove(), { once: true });
    }
  },
};
