import { useAppNavigation } from '@/context/navigation';
import { useIsLocked, usePayroll } from '@/context/selectors';
import { getLastDate, type IsoMonth } from '@/domain/model/dates';
import { findMinijobNotice } from '@/domain/statement/notices';
import { formatDuration, formatMonthDay, formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Row } from '@/ui/Stack';
import { Caption, getSignTone, Text, type Tone } from '@/ui/Text';
import { RADIUS, SPACE } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

interface FigureProps {
  value: string;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

function Figure({ value, label, tone, onPress }: FigureProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${value} ${label}`}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexShrink: 1,
        paddingLeft: SPACE.gap,
        paddingRight: SPACE.tiny,
        paddingVertical: 7,
        borderRadius: RADIUS.field,
        backgroundColor: colors.card,
      }}
    >
      <Text fitsLine variant="figure" tone={tone}>
        {value}
      </Text>
      <Caption fitsLine>{label}</Caption>
    </Touchable>
  );
}

export function CalendarFigures({ month }: { month: IsoMonth }) {
  const { t, formatCents } = useLocale();
  const navigation = useAppNavigation();
  const payroll = usePayroll();
  const isLocked = useIsLocked();
  const { totals, closingMinutes } = payroll.getLedgerMonth(month);

  const exceedsMinijobLimit =
    !isLocked && (findMinijobNotice(payroll, month)?.remainingCents ?? 0) < 0;

  function getPayoutText(): string {
    if (isLocked) return t('trial.locked');
    return payroll.profile.payRates.length > 0
      ? formatCents(payroll.getStatement(month).payoutCents)
      : t('calendar.noWage');
  }

  return (
    <Row gap={6} align="stretch" style={{ paddingHorizontal: SPACE.gap }}>
      <Figure
        value={formatDuration(totals.workedMinutes + totals.creditedMinutes)}
        label={
          totals.targetMinutes > 0
            ? t('calendar.ofTarget', { target: formatDuration(totals.targetMinutes) })
            : t('calendar.hours')
        }
        onPress={() => navigation.navigate('TimeAccountMonth', { month })}
      />
      <Figure
        value={formatSignedDuration(closingMinutes)}
        label={t('calendar.balanceOn', { date: formatMonthDay(getLastDate(month).slice(5)) })}
        tone={getSignTone(closingMinutes)}
        onPress={() => navigation.navigate('TimeAccount')}
      />
      <Figure
        value={getPayoutText()}
        label={t(exceedsMinijobLimit ? 'calendar.aboveMinijobLimit' : 'calendar.payout')}
        tone={exceedsMinijobLimit ? 'negative' : 'text'}
        onPress={() => navigation.navigate('Calculation', { month })}
      />
    </Row>
  );
}
