import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/context/AppContext';
import type { PrintDocument } from '@/formats/html';
import { useLocale } from '@/locales/LocaleContext';
import type { FileExtension } from '@/services/files';
import { showErrorToast } from '@/ui/Toast';

/** Each function shows a failure as a toast and resolves whether it succeeded. */
export function useSharing() {
  const { t } = useLocale();
  const { files, printer } = useServices();

  async function reportFailure(share: () => Promise<void>): Promise<boolean> {
    try {
      await share();
      return true;
    } catch {
      showErrorToast(t('common.shareFailed'));
      return false;
    }
  }

  return {
    shareText: (
      fileName: string,
      extension: FileExtension,
      createText: () => string | Promise<string>,
    ) => reportFailure(async () => files.shareText(fileName, extension, await createText())),
    shareViewImage: (fileName: string, view: RefObject<View | null>) =>
      reportFailure(() => files.shareViewImage(fileName, view)),
    sharePdf: (document: PrintDocument) => reportFailure(() => printer.sharePdf(document)),
    /** Without a print service the document is shared as a PDF. */
    printDocument: (document: PrintDocument) =>
      reportFailure(() => printer.print(document).catch(() => printer.sharePdf(document))),
  };
}
