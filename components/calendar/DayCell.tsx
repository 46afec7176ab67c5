import { memo } from 'react';
import { Pressable } from 'react-native';

import { usePayrollSelection } from '@/context/selectors';
import { type DaySummary, summarizeDay } from '@/domain/calendar/monthGrid';
import { getDayOfMonth, type IsoDate } from '@/domain/model/dates';
import { isWorkedStatus } from '@/domain/model/day';
import type { Layout } from '@/domain/model/layout';
import { describeDay } from '@/locales/descriptions/days';
import { formatTime } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADIUS } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { AppointmentChip } from './AppointmentChip';
import { ShiftBadge } from './ShiftBadge';
import { STATUS_ICONS } from './statusIcons';

const MAX_APPOINTMENT_COUNTS = { compact: 1, regular: 2, spacious: 4 };

/** Without these the cell is a static picture, as in the print preview. */
export interface DayHandlers {
  onPress: (date: IsoDate) => void;
  onLongPress: (date: IsoDate) => void;
}

interface ContentProps {
  day: DaySummary;
  layout: Layout;
}

function CellNote({ children }: { children: string }) {
  return (
    <Text fitsLine variant="micro" tone="accent" align="center">
      {children}
    </Text>
  );
}

/** Agreements often allow twelve-hour shifts, so a long day alone gets the quieter icon. */
function HintIcon({ day }: { day: DaySummary }) {
  return day.hintTypes.every((type) => type === 'longDay') ? (
    <Icon name="info" size={11} />
  ) : (
    <Icon name="warning" size={11} tone="negative" />
  );
}

function DayShifts({
  day: { status, shifts, workedMinutes },
  layout: { dayDetail },
}: ContentProps) {
  const { formatDecimalHours } = useLocale();
  if (!isWorkedStatus(status))
    return shifts.map(({ shiftType }, index) => (
      <CellNote key={index}>{`(${shiftType.code})`}</CellNote>
    ));
  const times =
    dayDetail === 'times' ? shifts.flatMap(({ shift }) => [shift.start, shift.end]) : [];
  return (
    <>
      {shifts.map(({ shiftType }, index) => (
        <ShiftBadge key={index} grows shiftType={shiftType} />
      ))}
      {dayDetail === 'hours' && workedMinutes > 0 && (
        <CellNote>{formatDecimalHours(workedMinutes)}</CellNote>
      )}
      {times.map((time, index) => (
        <CellNote key={index}>{formatTime(time)}</CellNote>
      ))}
    </>
  );
}

function DayAppointments({
  day: { appointments },
  layout,
  isStatic,
}: ContentProps & { isStatic: boolean }) {
  const visibleCount = MAX_APPOINTMENT_COUNTS[layout.gridDensity];
  return (
    <>
      {appointments.slice(0, visibleCount).map((appointment, index) => (
        <AppointmentChip key={index} appointment={appointment} isStatic={isStatic} />
      ))}
      {appointments.length > visibleCount && (
        <CellNote>{`+${appointments.length - visibleCount}`}</CellNote>
      )}
    </>
  );
}

interface Props {
  date: IsoDate;
  layout: Layout;
  isToday: boolean;
  handlers?: DayHandlers;
}

/** Selects its own day from the store, so that an edit renders only the cells that it changes. */
export const DayCell = memo(function DayCell({ date, layout, isToday, handlers }: Props) {
  const locale = useLocale();
  const { colors } = useTheme();
  const day = usePayrollSelection((payroll) => summarizeDay(payroll, date));
  const backgroundColor = day.holiday ? colors.border : colors.control;
  return (
    <Pressable
      role={handlers ? 'button' : 'img'}
      aria-label={describeDay(locale, day)}
      onPress={() => handlers?.onPress(date)}
      onLongPress={() => handlers?.onLongPress(date)}
      delayLongPress={300}
      style={({ pressed }) => ({
        flex: 1,
        gap: 1,
        paddingHorizontal: 1,
        paddingBottom: 2,
        borderWidth: 2,
        borderRadius: RADIUS.chip,
        borderColor: isToday ? colors.accent : backgroundColor,
        backgroundColor,
        opacity: pressed && handlers ? 0.6 : 1,
      })}
    >
      <Row gap={0} style={{ justifyContent: 'center' }}>
        <Text variant={isToday || day.holiday ? 'label' : 'caption'}>{getDayOfMonth(date)}</Text>
        {day.holiday && <Icon name="star" size={11} />}
        {day.hintTypes.length > 0 && handlers && <HintIcon day={day} />}
      </Row>
      {day.status && day.status !== 'work' && (
        <Row style={{ justifyContent: 'center', paddingVertical: 2 }}>
          <Icon name={STATUS_ICONS[day.status]} size={18} />
        </Row>
      )}
      <DayShifts day={day} layout={layout} />
      {layout.showsAppointments && (
        <DayAppointments day={day} layout={layout} isStatic={!handlers} />
      )}
    </Pressable>
  );
});
