import type { FakeBilling } from '../../../test/helpers/fakes/fakeBilling';

declare global {
  interface Window {
    /** Drives the preview's stand-ins from the browser console or from Playwright. */
    vitrinePreview: {
      shake(): void;
      /** Shows the error boundary, as a failure of the device's storage does. */
      crash(): void;
      billing: FakeBilling;
      disk: { isFull: boolean };
    };
  }
}
