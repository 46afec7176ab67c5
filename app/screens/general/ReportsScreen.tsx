import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { DateRangeFields } from '@/components/form/DateField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Page } from '@/components/page/Page';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { PayGate, useCanShowPay } from '@/components/trial/PayGate';
import type { ScreenProps } from '@/context/navigation';
import { getMonthRange, getYear, getYearRange } from '@/domain/model/dates';
import { dateRangeSchema } from '@/domain/model/fields';
import { REPORT_TYPES, type ReportType } from '@/formats/reports/buildReport';
import { useLocale } from '@/locales/LocaleContext';
import { ScreenContent } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Tabs } from '@/ui/Tabs';
import { SPACE } from '@/ui/theme/theme';

export function ReportsScreen({ route }: ScreenProps<'Reports'>) {
  const { month } = route.params;
  const { t } = useLocale();
  const canShowPay = useCanShowPay();
  const [type, setType] = useState<ReportType>('hours');
  const form = useSchemaForm(dateRangeSchema, getMonthRange(month), 'onChange');
  const hasOwnRange = form.formState.isDirty;

  /** Hours are listed by day and start with the month. The shorter lists start with the year. */
  function selectType(selected: ReportType) {
    if (!hasOwnRange)
      form.reset(selected === 'hours' ? getMonthRange(month) : getYearRange(getYear(month)));
    setType(selected);
  }

  return (
    <FormProvider {...form}>
      <Page scrolls={false} title={t('reports.title')} helpTopic="reports">
        <Stack style={{ paddingHorizontal: SPACE.screen, paddingBottom: SPACE.gap }}>
          <Tabs
            values={REPORT_TYPES}
            selectedValue={type}
            getLabel={(value) => t(`reports.types.${value}`)}
            onSelect={selectType}
          />
          <DateRangeFields />
        </Stack>
        {type === 'pay' && !canShowPay ? (
          <ScreenContent>
            <PayGate />
          </ScreenContent>
        ) : (
          <ReportPreview type={type} />
        )}
      </Page>
    </FormProvider>
  );
}
