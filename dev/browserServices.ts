/** Stand-ins for the device modules that have no web version. */
import { captureRef } from 'react-native-view-shot';

import type { PrintDocument } from '@/formats/html';
import type { PickedFile } from '@/services/files';
import type { Services } from '@/services/services';
import { deviceStorage } from '@/services/storage';

function downloadUrl(fileName: string, url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  return Promise.resolve();
}

function downloadText(fileName: string, extension: string, text: string): Promise<void> {
  return downloadUrl(`${fileName}.${extension}`, URL.createObjectURL(new Blob([text])));
}

/** The browser hands over the page itself, which its own print dialog turns into a PDF. */
function downloadPage({ fileName, html }: PrintDocument): Promise<void> {
  return downloadText(fileName, 'html', html);
}

function pickFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { sizeBytes: file.size, readText: () => file.text() });
    };
    input.click();
  });
}

export const browserServices: Pick<Services, 'secureStorage' | 'printer' | 'files'> = {
  secureStorage: deviceStorage,
  printer: { print: downloadPage, sharePdf: downloadPage },
  files: {
    shareText: downloadText,
    shareViewImage: async (fileName, view) =>
      downloadUrl(`${fileName}.png`, await captureRef(view, { result: 'data-uri' })),
    pickFile,
    deleteCachedCopies: () => undefined,
  },
};
