import type { SlipCause } from '@/domain/comparison/slipCause';
import type { SlipDiagnosis } from '@/domain/comparison/slipDiagnosis';
import type { SlipDifference } from '@/domain/comparison/slipDifferences';
import type { Profile } from '@/domain/model/profile';

import { formatDuration, formatMonthDay, formatSignedDuration } from '../formatting';
import type { Locale } from '../locale';
import { getLineName } from './lines';

export function formatSlipDifference(
  { t, formatCents, formatSignedCents }: Locale,
  figure: SlipDifference,
) {
  const isTime = figure.field === 'workedMinutes';
  const formatValue = isTime ? formatDuration : formatCents;
  return {
    label: figure.ruleName ?? t(`slip.fields.${figure.field}`),
    slip: formatValue(figure.slipValue),
    calculated: formatValue(figure.calculatedValue),
    difference: isTime
      ? formatSignedDuration(figure.difference)
      : formatSignedCents(figure.difference),
  };
}

function describeCause(
  locale: Locale,
  profile: Profile,
  cause: SlipCause,
  missingCents: number,
): string {
  const { t } = locale;
  switch (cause.type) {
    case 'rounding':
      return t('slip.causes.rounding');
    case 'missingShift':
    case 'missingShiftAllowances': {
      const shiftTypes = profile.shiftTypes.filter(({ id }) =>
        cause.shifts.some(({ shiftTypeId }) => shiftTypeId === id),
      );
      return t(`slip.causes.${missingCents > 0 ? cause.type : 'missingHours'}`, {
        amount: locale.formatCents(missingCents),
        shift: shiftTypes.map(({ name }) => name).join('/'),
      });
    }
    case 'missingLine':
      return t('slip.causes.missingLine', {
        amount: locale.formatCents(missingCents),
        name: getLineName(locale, cause.line),
      });
    case 'allowanceDelay':
      return cause.delayMonthCount === 0
        ? t('slip.causes.noDelay')
        : t('slip.causes.allowanceDelay', { count: cause.delayMonthCount });
    case 'taxClass':
      return t('slip.causes.taxClass', { taxClass: cause.taxClass });
    case 'childlessSurcharge':
    case 'churchTax':
    case 'pensionInsurance':
      return t(`slip.causes.${cause.isCharged ? 'charged' : 'notCharged'}`, {
        deduction: t(`slip.causes.deductions.${cause.type}`),
      });
    case 'healthExtraRate':
      return t('slip.causes.healthExtraRate', { percent: locale.formatPercent(cause.percent) });
  }
}

export function describeVerdict(
  locale: Locale,
  profile: Profile,
  { verdict, differences }: SlipDiagnosis,
): string {
  const { t } = locale;
  if (verdict.type === 'match') return t('slip.match');
  if (verdict.type === 'incomplete')
    return t('slip.incomplete', { months: verdict.months.map(locale.formatMonth).join(', ') });
  const missingCents = -(
    differences.find(({ field }) => field === 'totalGrossCents')?.difference ?? 0
  );
  const causes = verdict.causes.map((cause) => describeCause(locale, profile, cause, missingCents));
  const shifts = verdict.causes.flatMap((cause) => ('shifts' in cause ? cause.shifts : []));
  const dates = [...new Set(shifts.map(({ date }) => formatMonthDay(date.slice(5))))].join(', ');
  return [
    t('slip.firstDifference', {
      label: formatSlipDifference(locale, verdict.firstDifference).label,
    }),
    causes.join(` ${t('slip.otherCause')} `) || t('slip.noCause'),
    dates && t('slip.causes.candidateDates', { dates }),
  ]
    .filter(Boolean)
    .join(' ');
}
