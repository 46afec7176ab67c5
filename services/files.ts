import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Android reads `mimeType` and iOS reads `UTI`. */
const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};
export type FileExtension = keyof typeof FILE_TYPES;

export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface Files {
  shareText: (fileName: string, extension: FileExtension, text: string) => Promise<void>;
  shareViewImage: (fileName: string, view: RefObject<View | null>) => Promise<void>;
  /** Resolves undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing and picking leave in the app's cache. */
  deleteCachedCopies: () => void;
}

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The receiving app can read the file after the share sheet has closed, so it stays in the cache. */
export function createExportFile(fileName: string, extension: FileExtension): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, `${fileName}.${extension}`);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function shareFile(file: File, extension: FileExtension): Promise<void> {
  return shareAsync(file.uri, FILE_TYPES[extension]);
}

export const deviceFiles: Files = {
  async shareText(fileName, extension, text) {
    const file = createExportFile(fileName, extension);
    file.write(text);
    await shareFile(file, extension);
  },

  async shareViewImage(fileName, view) {
    const file = createExportFile(fileName, 'png');
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await shareFile(file, 'png');
  },

  async pickFile() {
    // Messengers and cloud drives report JSON under many types, so the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  deleteCachedCopies() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
