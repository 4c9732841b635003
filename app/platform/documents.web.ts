import type { DocumentOutput } from '@/shared/platform/Platform';

const FRAME_ID = 'print-frame';

export const documents: DocumentOutput = {
  /** expo-print would print the app's own page, so the document gets a frame, in which no script runs. */
  print: html =>
    new Promise(resolve => {
      document.getElementById(FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
      frame.sandbox.add('allow-same-origin', 'allow-modals');
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
      frame.onload = () => {
        resolve();
        frame.contentWindow?.print();
      };
      document.body.append(frame);
    }),

  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
};
