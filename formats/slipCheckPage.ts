import type { SlipDiagnosis } from '@/domain/comparison/slipDiagnosis';
import type { IsoMonth } from '@/domain/model/dates';
import type { Payroll } from '@/domain/statement/payroll';
import { describeLine, getLineTitle } from '@/locales/descriptions/lines';
import { describeVerdict, formatSlipDifference } from '@/locales/descriptions/slip';
import type { Locale } from '@/locales/locale';

import { html, type PrintDocument, renderPage, renderTable } from './html';

/** Renders a slip check for the payroll office: the differences, and the pay lines behind them. */
export function renderSlipCheckPage(
  locale: Locale,
  payroll: Payroll,
  month: IsoMonth,
  diagnosis: SlipDiagnosis,
): PrintDocument {
  const { t, formatCents } = locale;
  const statement = payroll.getStatement(month);
  const differenceTable = renderTable({
    columns: [
      { label: '', isNumeric: false },
      { label: t('slip.onSlip'), isNumeric: true },
      { label: t('slip.calculated'), isNumeric: true },
      { label: t('slip.difference'), isNumeric: true },
    ],
    rows: diagnosis.differences.map((figure) => {
      const { label, slip, calculated, difference } = formatSlipDifference(locale, figure);
      return [label, slip, calculated, difference];
    }),
  });
  const payTable = renderTable({
    columns: [
      { label: t('statement.pay'), isNumeric: false },
      { label: '', isNumeric: false },
      { label: t('slip.calculated'), isNumeric: true },
    ],
    rows: statement.payLines.map((line) => [
      getLineTitle(locale, line),
      describeLine(locale, line),
      formatCents(line.amountCents),
    ]),
    totals: [t('statement.totalGross'), '', formatCents(statement.totalGrossCents)],
  });
  return {
    fileName: `${t('slip.fileName')}-${month}`,
    html: renderPage({
      language: locale.language,
      title: t('slip.documentTitle', { month: locale.formatMonth(month) }),
      subtitle: payroll.profile.name,
      style: 'table { margin-bottom: 8mm; }',
      body: html`<p>${describeVerdict(locale, payroll.profile, diagnosis)}</p>
        ${[differenceTable, payTable]}
        <p>${t('slip.documentFooter')}</p>`,
    }),
  };
}
