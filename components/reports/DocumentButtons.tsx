import type { PrintDocument } from '@/formats/html';
import { useLocale } from '@/locales/LocaleContext';
import { Button, type ButtonAction } from '@/ui/Button';
import { Row } from '@/ui/Stack';

import { useSharing } from './useSharing';

interface Props {
  renderDocument: () => PrintDocument;
  otherFormat: ButtonAction;
}

export function DocumentButtons({ renderDocument, otherFormat }: Props) {
  const { t } = useLocale();
  const { sharePdf, printDocument } = useSharing();
  return (
    <Row wraps gap={6}>
      <Button grows variant="outlined" {...otherFormat} />
      <Button grows variant="outlined" label="PDF" onPress={() => sharePdf(renderDocument())} />
      <Button
        grows
        icon="print"
        label={t('print.print')}
        onPress={() => printDocument(renderDocument())}
      />
    </Row>
  );
}
