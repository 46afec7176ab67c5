/** The one table model behind a report's preview, PDF and CSV. */
import { sumBy } from '@/domain/model/arithmetic';
import { formatDate, formatMinutes } from '@/locales/formatting';
import type { Locale } from '@/locales/locale';

import { type PrintDocument, renderPage, renderTable, type TextTable } from '../html';

export type ColumnType = 'text' | 'date' | 'minutes' | 'cents';
/** Numeric columns hold numbers; the others hold strings. */
export type Cell = string | number;

export interface Report {
  title: string;
  subtitle: string;
  /** Without an extension. */
  fileName: string;
  columns: { label: string; type: ColumnType }[];
  rows: Cell[][];
}

export type ReportContent = Pick<Report, 'columns' | 'rows'>;

interface NumberFormats {
  minutes: (minutes: number) => string;
  cents: (cents: number) => string;
}

function isNumericType(type: ColumnType): type is keyof NumberFormats {
  return type === 'minutes' || type === 'cents';
}

/** Formats every cell and adds the totals of the numeric columns. */
export function formatReport(
  locale: Locale,
  { columns, rows }: ReportContent,
  formats: NumberFormats = { minutes: formatMinutes, cents: locale.formatCents },
): Required<TextTable> {
  const formatCell = (type: ColumnType, cell: Cell = '') => {
    if (isNumericType(type)) return formats[type](Number(cell));
    return type === 'date' ? formatDate(String(cell)) : String(cell);
  };
  return {
    columns: columns.map(({ label, type }) => ({ label, isNumeric: isNumericType(type) })),
    rows: rows.map((row) => columns.map(({ type }, index) => formatCell(type, row[index]))),
    totals: columns.map(({ type }, index) => {
      if (isNumericType(type)) return formats[type](sumBy(rows, (row) => Number(row[index])));
      return index === 0 ? locale.t('common.total') : '';
    }),
  };
}

export function renderReportPage(locale: Locale, report: Report): PrintDocument {
  const { title, subtitle, fileName } = report;
  const body = renderTable(formatReport(locale, report));
  return {
    fileName,
    html: renderPage({
      language: locale.language,
      title,
      subtitle,
      body,
      style: 'table { font-size: 8pt; }',
    }),
  };
}
