import { listDayTotals } from '@/domain/accounts/monthBreakdown';
import { attachShiftTypes } from '@/domain/calendar/monthGrid';
import { sumBy } from '@/domain/model/arithmetic';
import { type DateRange, isInRange, listMonthsInRange } from '@/domain/model/dates';
import { listDayEntries } from '@/domain/model/profile';
import type { Payroll } from '@/domain/statement/payroll';
import { describeShifts, getHolidayName } from '@/locales/descriptions/days';
import { formatDate, formatTime, formatTimeRange } from '@/locales/formatting';
import type { Locale } from '@/locales/locale';

import type { ColumnType, Report, ReportContent } from './report';

export const REPORT_TYPES = ['hours', 'pay', 'expenses', 'appointments'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

const COLUMN_TYPES = {
  date: 'date',
  month: 'text',
  status: 'text',
  shift: 'text',
  start: 'text',
  end: 'text',
  breaks: 'text',
  holiday: 'text',
  category: 'text',
  appointment: 'text',
  worked: 'minutes',
  credited: 'minutes',
  target: 'minutes',
  overtime: 'minutes',
  gross: 'cents',
  taxFree: 'cents',
  taxable: 'cents',
  taxes: 'cents',
  contributions: 'cents',
  net: 'cents',
  payout: 'cents',
  expenses: 'cents',
} satisfies Record<string, ColumnType>;

type ContentBuilder = (locale: Locale, payroll: Payroll, range: DateRange) => ReportContent;

function createColumns({ t }: Locale, keys: (keyof typeof COLUMN_TYPES)[]): Report['columns'] {
  return keys.map((key) => ({ label: t(`reports.columns.${key}`), type: COLUMN_TYPES[key] }));
}

const buildHoursContent: ContentBuilder = (locale, payroll, range) => ({
  columns: createColumns(locale, ['date', 'shift', 'worked', 'credited', 'target', 'overtime']),
  rows: listMonthsInRange(range)
    .flatMap((month) => listDayTotals(payroll.getMonthTime(month).days))
    .filter(
      ({ day, totals }) => isInRange(day.date, range) && (day.status || totals.targetMinutes !== 0),
    )
    .map(({ day: { date, status, shifts }, totals }) => [
      date,
      status && status !== 'work'
        ? locale.t(`day.statuses.${status}`)
        : describeShifts({ shifts: attachShiftTypes(payroll.profile, shifts) }),
      totals.workedMinutes,
      totals.creditedMinutes,
      totals.targetMinutes,
      totals.overtimeMinutes,
    ]),
});

/** Tax is monthly, so every month that the range touches is reported whole. */
const buildPayContent: ContentBuilder = (locale, payroll, range) => ({
  columns: createColumns(locale, [
    'month',
    'gross',
    'net',
    'payout',
    'taxFree',
    'taxes',
    'contributions',
  ]),
  rows: listMonthsInRange(range)
    .map(payroll.getStatement)
    .map((statement) => [
      locale.formatMonth(statement.month),
      statement.totalGrossCents,
      statement.netCents,
      statement.payoutCents,
      statement.taxFreeCents,
      statement.taxCents,
      statement.contributionCents,
    ]),
});

const buildExpensesContent: ContentBuilder = (locale, { profile }, range) => ({
  columns: createColumns(locale, ['date', 'category', 'taxFree', 'taxable']),
  rows: listDayEntries(profile, range).flatMap(({ date, expenses = [] }) =>
    expenses.map(({ category, amountCents, isTaxable }) => [
      date,
      category,
      isTaxable ? 0 : amountCents,
      isTaxable ? amountCents : 0,
    ]),
  ),
});

const buildAppointmentsContent: ContentBuilder = (locale, { profile }, range) => ({
  columns: createColumns(locale, ['date', 'appointment', 'shift']),
  rows: listDayEntries(profile, range).flatMap(({ date, appointments = [], shifts = [] }) =>
    appointments.map(({ title }) => [
      date,
      title,
      describeShifts({ shifts: attachShiftTypes(profile, shifts) }),
    ]),
  ),
});

const CONTENT_BUILDERS: Record<ReportType, ContentBuilder> = {
  hours: buildHoursContent,
  pay: buildPayContent,
  expenses: buildExpensesContent,
  appointments: buildAppointmentsContent,
};

export function buildReport(
  locale: Locale,
  payroll: Payroll,
  type: ReportType,
  range: DateRange,
): Report {
  const title = locale.t(`reports.types.${type}`);
  return {
    title,
    subtitle: `${payroll.profile.name} · ${formatDate(range.startDate)}–${formatDate(range.endDate)}`,
    fileName: `${title}-${range.startDate}-${range.endDate}`,
    ...CONTENT_BUILDERS[type](locale, payroll, range),
  };
}

/** Lists every stored day, for the CSV export. */
export function buildDaysExport(locale: Locale, payroll: Payroll): ReportContent {
  const { profile } = payroll;
  const statusLabels = locale.t('day.statuses', { returnObjects: true });
  return {
    columns: createColumns(locale, [
      'date',
      'status',
      'shift',
      'start',
      'end',
      'breaks',
      'worked',
      'holiday',
      'appointment',
      'expenses',
    ]),
    rows: listDayEntries(profile).map(
      ({ date, status, shifts = [], appointments = [], expenses = [] }) => {
        const holiday = payroll.findHoliday(date);
        return [
          date,
          status ? statusLabels[status] : '',
          attachShiftTypes(profile, shifts)
            .map(({ shiftType }) => shiftType.name)
            .join(' / '),
          shifts.map(({ start }) => formatTime(start)).join(' / '),
          shifts.map(({ end }) => formatTime(end)).join(' / '),
          shifts.flatMap(({ breaks }) => breaks.map(formatTimeRange)).join(' / '),
          payroll.getDayTime(date).workedMinutes,
          holiday ? getHolidayName(locale, holiday) : '',
          appointments.map(({ title }) => title).join(' / '),
          sumBy(expenses, ({ amountCents }) => amountCents),
        ];
      },
    ),
  };
}
