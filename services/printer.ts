import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PrintDocument } from '@/formats/html';

import { createExportFile, shareFile } from './files';

export interface Printer {
  /** Resolves when the user printed or cancelled. Rejects when printing is unavailable. */
  print: (document: PrintDocument) => Promise<void>;
  sharePdf: (document: PrintDocument) => Promise<void>;
}

/** A4 in points. iOS takes its margins from here, and Android from the page's CSS. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 34, right: 34, bottom: 34, left: 34 },
  textZoom: 100,
};
/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

async function createPdf({ fileName, html }: PrintDocument): Promise<File> {
  const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
  const file = createExportFile(fileName, 'pdf');
  await new File(uri).move(file, { overwrite: true });
  return file;
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLED_CODE;
}

export const devicePrinter: Printer = {
  async print(document) {
    // Android reports a missing print manager only when it is given a file.
    const { uri } = await createPdf(document);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  sharePdf: async (document) => shareFile(await createPdf(document), 'pdf'),
};
