import type { Timesheet } from '@/domain/accounts/timesheet';
import {
  buildMonthGrid,
  type DaySummary,
  type GridWeek,
  listUsedShiftTypes,
} from '@/domain/calendar/monthGrid';
import { getDayOfMonth, type IsoMonth, WEEKDAYS } from '@/domain/model/dates';
import { type Appointment, isWorkedStatus } from '@/domain/model/day';
import type { ShiftType } from '@/domain/model/shift';
import { getHolidayName } from '@/locales/descriptions/days';
import { formatTimeRange } from '@/locales/formatting';
import type { Locale } from '@/locales/locale';

import { html, type Markup, type PrintDocument, renderPage } from './html';

const MAX_APPOINTMENT_COUNT = 3;

/** Cells and the legend have fixed heights, so that six full weeks still fit one page. */
const MONTH_STYLE = `
  .month { table-layout: fixed; }
  .month th { padding: 1mm; font-size: 9pt; }
  .month td { border: 0.2mm solid #b9bbc6; padding: 1mm; vertical-align: top; }
  .month .week { width: 12mm; border: 0; padding: 0; text-align: center; vertical-align: middle; font-size: 8pt; }
  .holiday { background: #e0e1e6; }
  .day { height: 32mm; overflow: hidden; font-size: 7pt; line-height: 1.2; }
  .day div, .subtitle { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .day b { font-size: 9pt; }
  .chip { margin-top: 0.5mm; padding: 0.3mm 1mm; border-radius: 1mm; }
  .hatch { background-image: repeating-linear-gradient(135deg, transparent 0 1mm, #80808059 1mm 1.6mm); }
  .blink { font-weight: 700; }
  .legend { margin-top: 4mm; max-height: 20mm; overflow: hidden; font-size: 9pt; }
  .legend > span { display: inline-block; margin: 0.5mm 5mm 1.5mm 0; }
`;

function getColorStyle({ textColor, backgroundColor }: ShiftType | Appointment): string {
  return `color: ${textColor}; background-color: ${backgroundColor}`;
}

function renderShifts({ status, shifts }: DaySummary): Markup[] {
  return shifts.map(({ shift, shiftType }) =>
    isWorkedStatus(status)
      ? html`<div class="chip" style="${getColorStyle(shiftType)}">
          <b>${shiftType.code}</b> ${formatTimeRange(shift)}
        </div>`
      : html`<div>(${shiftType.code})</div>`,
  );
}

function renderAppointments({ appointments }: DaySummary): Markup {
  const hiddenCount = appointments.length - MAX_APPOINTMENT_COUNT;
  const chips = appointments
    .slice(0, MAX_APPOINTMENT_COUNT)
    .map(
      (item) =>
        html`<div class="chip ${item.highlight}" style="${getColorStyle(item)}">
          ${item.title}
        </div>`,
    );
  return html`${chips}${hiddenCount > 0 && html`<div>+${hiddenCount}</div>`}`;
}

function renderDay(locale: Locale, day: DaySummary): Markup {
  const { date, holiday, status } = day;
  const heading = html`<div>
    <b>${getDayOfMonth(date)}</b> ${holiday && getHolidayName(locale, holiday)}
  </div>`;
  const statusLabel =
    status && status !== 'work' && html`<div>${locale.t(`day.statuses.${status}`)}</div>`;
  return html`<td data-date="${date}" class="${holiday && 'holiday'}">
    <div class="day">${[heading, statusLabel, renderShifts(day), renderAppointments(day)]}</div>
  </td>`;
}

function renderWeek(locale: Locale, month: IsoMonth, week: GridWeek): Markup {
  const cells = week.days.map((day) =>
    day.date.startsWith(month) ? renderDay(locale, day) : html`<td></td>`,
  );
  return html`<tr>
    <td class="week">
      <b>${week.weekNumber}</b><br />${locale.formatDecimalHours(week.workedMinutes)}
    </td>
    ${cells}
  </tr>`;
}

function renderLegend({ t }: Locale, shiftTypes: readonly ShiftType[]): Markup {
  const entries = shiftTypes.map(
    (type) =>
      html`<span
        ><b class="chip" style="${getColorStyle(type)}">${type.code}</b> ${type.name}
        ${formatTimeRange(type)}</span
      >`,
  );
  return html`<div class="legend">
    ${entries}<span><span class="chip holiday">${t('print.holiday')}</span></span>
  </div>`;
}

export function renderMonthPage(
  locale: Locale,
  timesheet: Timesheet,
  month: IsoMonth,
): PrintDocument {
  const { t } = locale;
  const weekdayCells = WEEKDAYS.map((weekday) => html`<th>${locale.formatWeekday(weekday)}</th>`);
  const weekRows = buildMonthGrid(timesheet, month).map((week) => renderWeek(locale, month, week));
  const hours = locale.formatDecimalHours(timesheet.getMonthTime(month).totals.workedMinutes);
  return {
    fileName: `${t('print.fileName')}-${month}`,
    html: renderPage({
      language: locale.language,
      title: locale.formatMonth(month),
      subtitle: `${timesheet.profile.name} · ${hours}`,
      style: MONTH_STYLE,
      body: html`<table class="month">
          <tr>
            <th class="week">${t('calendar.weekAbbreviation')}</th>
            ${weekdayCells}
          </tr>
          ${weekRows}
        </table>
        ${renderLegend(locale, listUsedShiftTypes(timesheet.profile, month))}`,
    }),
  };
}
