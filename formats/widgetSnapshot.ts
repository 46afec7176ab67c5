/** Widgets draw with the app closed, so the app hands them finished texts for the coming months. */
import { z } from 'zod';

import type { Timesheet } from '@/domain/accounts/timesheet';
import { attachShiftTypes } from '@/domain/calendar/monthGrid';
import { listWeeks } from '@/domain/calendar/weeks';
import { WIDGET_KINDS, WIDGET_LAYOUTS } from '@/domain/model/appState';
import {
  addMonths,
  getMonth,
  type IsoDate,
  listDatesInMonth,
  listMonths,
  WEEKDAYS,
} from '@/domain/model/dates';
import { isWorkedStatus } from '@/domain/model/day';
import { formatTimeRange } from '@/locales/formatting';
import type { Locale } from '@/locales/locale';

/** The current month and three more cover at least 89 days. */
const FUTURE_MONTH_COUNT = 3;

const widgetDaySchema = z.object({
  date: z.string(),
  label: z.string(),
  /** Shown when the day has no worked shift. */
  statusLabel: z.string(),
  isHoliday: z.boolean(),
  shifts: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      times: z.string(),
      textColor: z.string(),
      backgroundColor: z.string(),
    }),
  ),
});
export type WidgetDay = z.infer<typeof widgetDaySchema>;

const paletteSchema = z.record(
  z.enum(['screen', 'control', 'border', 'accent', 'text']),
  z.string(),
);
export type WidgetPalette = z.infer<typeof paletteSchema>;

/** The phone's color mode selects `light` or `dark`. */
const appearanceSchema = z.object({
  layout: z.enum(WIDGET_LAYOUTS),
  light: paletteSchema,
  dark: paletteSchema,
});
type WidgetAppearance = z.infer<typeof appearanceSchema>;

const widgetDataSchema = z.object({
  appearance: appearanceSchema,
  profileName: z.string(),
  todayLabel: z.string(),
  nextShiftLabel: z.string(),
  noNextShiftLabel: z.string(),
  /** Shown without a profile, or when the days have run out. */
  emptyLabel: z.string(),
  weekdayLabels: z.array(z.string()),
  monthTitles: z.record(z.string(), z.string()),
  days: z.array(widgetDaySchema),
});
export type WidgetData = z.infer<typeof widgetDataSchema>;

export const widgetSnapshotSchema = z.record(z.enum(WIDGET_KINDS), widgetDataSchema);
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export interface WidgetView {
  today: WidgetDay;
  nextShiftDay: WidgetDay | undefined;
  monthTitle: string;
  /** Days of neighboring months are undefined. */
  weeks: (WidgetDay | undefined)[][];
}

function buildWidgetDay(locale: Locale, timesheet: Timesheet, date: IsoDate): WidgetDay {
  const { status, shifts = [] } = timesheet.profile.days[date] ?? {};
  return {
    date,
    label: locale.formatShortDay(date),
    statusLabel: status ? locale.t(`day.statuses.${status}`) : locale.t('widgets.nothingPlanned'),
    isHoliday: timesheet.findHoliday(date) !== undefined,
    shifts: attachShiftTypes(timesheet.profile, isWorkedStatus(status) ? shifts : []).map(
      ({ shift, shiftType }) => {
        const { code, name, textColor, backgroundColor } = shiftType;
        return { code, name, textColor, backgroundColor, times: formatTimeRange(shift) };
      },
    ),
  };
}

/** `timesheet` is undefined when there is no profile to show. */
export function buildWidgetData(
  locale: Locale,
  appearance: WidgetAppearance,
  timesheet: Timesheet | undefined,
  today: IsoDate,
): WidgetData {
  const months = listMonths(getMonth(today), addMonths(getMonth(today), FUTURE_MONTH_COUNT));
  return {
    appearance,
    profileName: timesheet?.profile.name ?? '',
    todayLabel: locale.t('calendar.today'),
    nextShiftLabel: locale.t('widgets.nextShift'),
    noNextShiftLabel: locale.t('widgets.nothingPlanned'),
    emptyLabel: locale.t('widgets.openApp'),
    weekdayLabels: WEEKDAYS.map(locale.formatShortWeekday),
    monthTitles: Object.fromEntries(months.map((month) => [month, locale.formatMonth(month)])),
    days: timesheet
      ? months.flatMap(listDatesInMonth).map((date) => buildWidgetDay(locale, timesheet, date))
      : [],
  };
}

/** Returns what to draw on `date`, or undefined when the data does not cover it. */
export function selectWidgetView(
  { days, monthTitles }: WidgetData,
  date: IsoDate,
): WidgetView | undefined {
  const month = getMonth(date);
  const findDayInMonth = (dayDate: IsoDate) =>
    days.find((day) => day.date === dayDate && dayDate.startsWith(month));
  const today = findDayInMonth(date);
  return (
    today && {
      today,
      nextShiftDay: days.find((day) => day.date > date && day.shifts.length > 0),
      monthTitle: monthTitles[month] ?? month,
      weeks: listWeeks(month).map(({ dates }) => dates.map(findDayInMonth)),
    }
  );
}
