import { createFakeHolidaySource } from '@/dev/fakeHolidays';
import type { PrintDocument } from '@/formats/html';
import type { PickedFile } from '@/services/files';
import type { Services } from '@/services/services';

import { createFakeBilling } from './fakeBilling';

let idCount = 0;

export function createMemoryStorage(rows = new Map<string, string>()) {
  return {
    rows,
    getAllKeys: () => Promise.resolve([...rows.keys()]),
    getItem: (key: string) => Promise.resolve(rows.get(key) ?? null),
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
  };
}

/** Creates services that keep everything in memory. The clock starts at noon on 2027-02-10. */
export function createFakeServices(storage = createMemoryStorage()) {
  const clock = {
    milliseconds: new Date(2027, 1, 10, 12).getTime(),
    getMilliseconds: (): number => clock.milliseconds,
  };
  const printer = {
    printedDocuments: [] as PrintDocument[],
    sharedDocuments: [] as PrintDocument[],
    print: async (document: PrintDocument): Promise<void> =>
      void printer.printedDocuments.push(document),
    sharePdf: async (document: PrintDocument): Promise<void> =>
      void printer.sharedDocuments.push(document),
  };
  const files = {
    sharedFiles: [] as { name: string; text?: string }[],
    pickedFile: undefined as PickedFile | undefined,
    shareText: async (fileName: string, extension: string, text: string): Promise<void> =>
      void files.sharedFiles.push({ name: `${fileName}.${extension}`, text }),
    shareViewImage: async (fileName: string): Promise<void> =>
      void files.sharedFiles.push({ name: `${fileName}.png` }),
    pickFile: (): Promise<PickedFile | undefined> => Promise.resolve(files.pickedFile),
    deleteCachedCopies: () => undefined,
  };
  return {
    storage,
    secureStorage: createMemoryStorage(),
    clock,
    createId: () => `id-${++idCount}`,
    holidaySource: createFakeHolidaySource(),
    billing: createFakeBilling(),
    printer,
    files,
  } satisfies Services;
}

export function createPickedFile(text: string, sizeBytes = text.length): PickedFile {
  return { sizeBytes, readText: () => Promise.resolve(text) };
}
