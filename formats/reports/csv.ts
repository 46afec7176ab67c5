import Papa from 'papaparse';

import { toHundredths } from '@/domain/model/arithmetic';
import type { Locale } from '@/locales/locale';

import { formatReport, type ReportContent } from './report';

/** Excel reads a CSV file as UTF-8 only with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** Writes the dialect that Excel expects in the user's language. Hours are decimal. */
export function serializeCsv(locale: Locale, report: ReportContent): string {
  const isGerman = locale.language === 'de';
  const localizeDecimal = (text: string) => (isGerman ? text.replace('.', ',') : text);
  const { columns, rows } = formatReport(locale, report, {
    minutes: (minutes) => localizeDecimal(String(toHundredths(minutes / 60) / 100)),
    cents: (cents) => localizeDecimal((cents / 100).toFixed(2)),
  });
  const header = columns.map(({ label }) => label);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], {
      delimiter: isGerman ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
    })
  );
}
