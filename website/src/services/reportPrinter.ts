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

    const pageTitle = document.title;
    const frameWindow = frame.contentWindow as Window;
    await new Promise((resolve) => {
      frameWindow.addEventListener('afterprint', resolve);
      // Browsers suggest the top document's title as the file name.
      document.title = title;
      frameWindow.print();
    });
    document.title = pageTitle;
    frame.remove();
  },
};
