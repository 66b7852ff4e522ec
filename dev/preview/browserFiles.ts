import { captureRef } from 'react-native-view-shot';

import type { Files, PickedFile } from '../../src/adapters/types';

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, byteLength: file.size, readBytes });
    };
    input.click();
  });
}

function downloadUrl(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** The browser's file chooser and downloads stand in for the picker and the share sheet. */
export const browserFiles: Omit<Files, 'shareText'> = {
  pickFile,
  shareFile({ name, mimeType, content }) {
    const blob = new Blob([content.slice()], { type: mimeType });
    return Promise.resolve(downloadUrl(URL.createObjectURL(blob), name));
  },
  async shareViewAsImage(view, fileName) {
    downloadUrl(await captureRef(view, { format: 'png', result: 'data-uri' }), fileName);
  },
};
