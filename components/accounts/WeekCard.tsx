import { useAppNavigation } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import type { DayTime, TimeTotals } from '@/domain/accounts/dayTime';
import type { WeekBreakdown } from '@/domain/accounts/monthBreakdown';
import { attachShiftTypes } from '@/domain/calendar/monthGrid';
import { formatMinutes, formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card, Divider } from '@/ui/Card';
import { getSignTone } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

export function WeekCard({ week }: { week: WeekBreakdown }) {
  const { t, formatShortDay } = useLocale();
  const navigation = useAppNavigation();
  const { profile, findHoliday } = usePayroll();

  function describeTotals({
    workedMinutes,
    creditedMinutes,
    targetMinutes,
    overtimeMinutes,
  }: TimeTotals) {
    const parts = [
      `${t('accounts.worked')} ${formatMinutes(workedMinutes)}`,
      creditedMinutes > 0 && `${t('accounts.credited')} ${formatMinutes(creditedMinutes)}`,
      `${t('accounts.target')} ${formatMinutes(targetMinutes)}`,
    ];
    return {
      detail: parts.filter(Boolean).join(' · '),
      value: formatSignedDuration(overtimeMinutes),
      tone: getSignTone(overtimeMinutes),
    };
  }

  function getDayLabel({ date, status, shifts }: DayTime): string {
    const shiftNames = attachShiftTypes(profile, shifts).map(({ shiftType }) => shiftType.name);
    const content =
      status === 'work' ? shiftNames.join(', ') : status && t(`day.statuses.${status}`);
    return [formatShortDay(date), content, findHoliday(date) && t('print.holiday')]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Card gap={0}>
      <ValueRow
        isTotal
        label={t('calendar.week', { number: week.weekNumber })}
        {...describeTotals(week.totals)}
      />
      <Divider />
      {week.days.map(({ day, totals }) => (
        <ValueRow
          key={day.date}
          label={getDayLabel(day)}
          {...describeTotals(totals)}
          onPress={() => navigation.navigate('DayDetail', { date: day.date })}
        />
      ))}
    </Card>
  );
}
