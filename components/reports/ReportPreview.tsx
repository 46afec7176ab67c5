import { useMemo } from 'react';

import { usePayroll } from '@/context/selectors';
import { dateRangeSchema } from '@/domain/model/fields';
import { buildReport, type ReportType } from '@/formats/reports/buildReport';
import { serializeCsv } from '@/formats/reports/csv';
import { formatReport, renderReportPage } from '@/formats/reports/report';
import { useLocale } from '@/locales/LocaleContext';
import { EmptyState } from '@/ui/EmptyState';
import { ScreenContent, ScreenFooter } from '@/ui/Screen';

import { useValidValues } from '../form/useSchemaForm';
import { DocumentButtons } from './DocumentButtons';
import { ReportTable } from './ReportTable';
import { useSharing } from './useSharing';

/** The report for the range of the surrounding form, with its exports. */
export function ReportPreview({ type }: { type: ReportType }) {
  const locale = useLocale();
  const { t } = locale;
  const payroll = usePayroll();
  const { shareText } = useSharing();
  const range = useValidValues(dateRangeSchema);
  const report = useMemo(
    () => range && buildReport(locale, payroll, type, range),
    [locale, payroll, type, range],
  );
  const table = useMemo(() => report && formatReport(locale, report), [locale, report]);
  if (!report || !table?.rows.length) {
    return (
      <ScreenContent>
        <EmptyState
          icon="table_chart"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      </ScreenContent>
    );
  }
  return (
    <>
      <ReportTable key={type} table={table} />
      <ScreenFooter>
        <DocumentButtons
          renderDocument={() => renderReportPage(locale, report)}
          otherFormat={{
            label: 'CSV',
            onPress: () => shareText(report.fileName, 'csv', () => serializeCsv(locale, report)),
          }}
        />
      </ScreenFooter>
    </>
  );
}
