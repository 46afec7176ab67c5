import { useRef } from 'react';
import type { View } from 'react-native';

import { Page } from '@/components/page/Page';
import { MonthStepper } from '@/components/period/steppers';
import { DocumentButtons } from '@/components/reports/DocumentButtons';
import { MonthPrintPreview } from '@/components/reports/MonthPrintPreview';
import { useSharing } from '@/components/reports/useSharing';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import { renderMonthPage } from '@/formats/monthPage';
import { useLocale } from '@/locales/LocaleContext';

export function PrintMonthScreen({ route, navigation }: ScreenProps<'PrintMonth'>) {
  const { month } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const payroll = usePayroll();
  const { shareViewImage } = useSharing();
  const previewRef = useRef<View>(null);
  const footer = (
    <DocumentButtons
      renderDocument={() => renderMonthPage(locale, payroll, month)}
      otherFormat={{
        label: t('print.image'),
        onPress: () => shareViewImage(`${t('print.fileName')}-${month}`, previewRef),
      }}
    />
  );
  return (
    <Page title={t('print.title')} helpTopic="print" footer={footer}>
      <MonthStepper
        month={month}
        onChange={(selected) => navigation.setParams({ month: selected })}
      />
      <MonthPrintPreview ref={previewRef} month={month} />
    </Page>
  );
}
