/** Says a rule in one sentence. */
import { isAdditive } from '@/domain/earnings/shiftSegments';
import { type BonusRule, DEFAULT_EMPLOYER_PERCENT } from '@/domain/model/rules/monthlyRules';
import {
  isBonusRule,
  isDailyRule,
  isShiftRule,
  type Rule,
  supportsShiftTypes,
} from '@/domain/model/rules/rule';
import { isExemptKind, MOVABLE_FEASTS, type ShiftRule } from '@/domain/model/rules/shiftRules';
import type { ShiftType } from '@/domain/model/shift';

import { formatDate, formatDuration, formatMonthDay, formatTime } from '../formatting';
import type { Locale } from '../locale';

type Clause = string | false | undefined;

export function describeRuleDate({ t }: Locale, date: string): string {
  const feast = MOVABLE_FEASTS.find((name) => name === date);
  return feast ? t(`holidays.names.${feast}`) : formatMonthDay(date);
}

function listShiftRuleClauses(locale: Locale, rule: ShiftRule): Clause[] {
  const { t } = locale;
  const { percent, amountCents = 0, window, weekdays = [], dates = [], dayStartTime } = rule;
  const days = [
    ...weekdays.map(locale.formatWeekday),
    ...(rule.onHoliday ? [t('rules.sentence.holiday')] : []),
    ...dates.map((date) => describeRuleDate(locale, date)),
  ];
  const subject = [
    percent === undefined
      ? t('rules.sentence.perHour', { amount: locale.formatCents(amountCents) })
      : locale.formatPercent(percent),
    percent !== undefined && days.length === 0 && !window && t('rules.sentence.everyHour'),
    days.length > 0 && t('rules.sentence.onDays', { days: days.join(', ') }),
    window &&
      t('rules.sentence.window', {
        from: formatTime(window.from),
        to: window.to === 0 ? '24:00' : formatTime(window.to),
      }),
  ];
  return [
    subject.filter(Boolean).join(' '),
    !!dayStartTime && t('rules.sentence.dayStart', { time: formatTime(dayStartTime) }),
    rule.requiresStartBeforeMidnight && t('rules.sentence.startBeforeMidnight'),
    rule.extendsUntil4Am && t('rules.sentence.until4Am'),
    rule.includesBreaks && t('rules.sentence.includesBreaks'),
    isAdditive(rule) && t('rules.sentence.additive'),
    isExemptKind(rule.kind) && rule.taxExempt && t('statement.taxFree'),
  ];
}

function describeBonusAmount(
  { t, formatCents, formatPercent, formatShortMonthName }: Locale,
  rule: BonusRule,
): string {
  const amount = formatCents(rule.amountCents ?? 0);
  if (rule.percent === undefined)
    return rule.unit ? t('rules.sentence.perVacationDay', { amount }) : amount;
  const percent = formatPercent(rule.percent);
  return rule.referenceMonths
    ? t('rules.sentence.percentOfAverage', {
        percent,
        months: rule.referenceMonths.map(formatShortMonthName).join('/'),
      })
    : t('rules.sentence.percentOfPay', { percent });
}

function listAmountClauses(locale: Locale, rule: Rule): Clause[] {
  const { t, formatCents, formatPercent } = locale;
  if (isShiftRule(rule)) return listShiftRuleClauses(locale, rule);
  if (isBonusRule(rule)) return [describeBonusAmount(locale, rule)];
  if (isDailyRule(rule) || rule.kind === 'monthlyAllowance') {
    const unit = isDailyRule(rule) ? (rule.unit ?? 'perDay') : 'perMonth';
    return [
      t(`rules.sentence.${unit}`, { amount: formatCents(rule.amountCents) }),
      isDailyRule(rule) && unit === 'perMonth' && t('rules.sentence.withoutSickDay'),
      !isDailyRule(rule) &&
        !!rule.fullTimeHours &&
        t('rules.sentence.atFullTime', { hours: locale.formatNumber(rule.fullTimeHours) }),
      rule.taxExempt && t('statement.taxFree'),
    ];
  }
  switch (rule.kind) {
    case 'overtime':
      return [
        t('rules.sentence.overtime', { percent: formatPercent(rule.percent) }),
        !!rule.thresholdMinutes &&
          t('rules.sentence.beyond', { duration: formatDuration(rule.thresholdMinutes) }),
      ];
    case 'commission':
      return [t('rules.sentence.commission', { percent: formatPercent(rule.percent) })];
    case 'parking':
      return [t('rules.sentence.deducted', { amount: formatCents(rule.amountCents) })];
    case 'assetBuilding':
      return [
        t('rules.sentence.assetBuilding', {
          amount: formatCents(rule.amountCents),
          employerAmount: formatCents(rule.employerCents ?? 0),
        }),
      ];
    case 'companyPension':
      return [
        t('rules.sentence.companyPension', {
          amount: formatCents(rule.amountCents),
          percent: formatPercent(rule.employerPercent ?? DEFAULT_EMPLOYER_PERCENT),
        }),
      ];
    case 'publicSectorPension':
      return [
        t('rules.sentence.publicSectorPension', {
          percent: formatPercent(rule.employeeLevyPercent + rule.employeeFundedPercent),
        }),
      ];
  }
}

function listConditionClauses(
  { t, formatMonthName }: Locale,
  rule: Rule,
  shiftTypes: readonly ShiftType[],
): Clause[] {
  const { minimumMinutes, shiftTypeIds } = supportsShiftTypes(rule) ? rule : {};
  const shiftNames = shiftTypes
    .filter(({ id }) => shiftTypeIds?.includes(id))
    .map(({ name }) => name);
  return [
    !!minimumMinutes && t('rules.sentence.minimum', { duration: formatDuration(minimumMinutes) }),
    shiftTypeIds && t('rules.sentence.onlyShifts', { shifts: shiftNames.join('/') }),
    rule.months &&
      t('rules.sentence.inMonths', { months: rule.months.map(formatMonthName).join('/') }),
    rule.validFrom && t('rules.sentence.validFrom', { date: formatDate(rule.validFrom) }),
    rule.validTo && t('rules.sentence.validTo', { date: formatDate(rule.validTo) }),
  ];
}

export function describeRule(locale: Locale, rule: Rule, shiftTypes: readonly ShiftType[]): string {
  return [...listAmountClauses(locale, rule), ...listConditionClauses(locale, rule, shiftTypes)]
    .filter(Boolean)
    .join(', ');
}
