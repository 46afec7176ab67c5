/** Puts a statement line's data into words. Nothing here calculates pay. */
import type { Formula, Line, PercentShare } from '@/domain/earnings/line';
import { getMonthNumber } from '@/domain/model/dates';

import { formatDuration } from '../formatting';
import type { Locale } from '../locale';

export function getLineName({ t }: Locale, { kind, name }: Pick<Line, 'kind' | 'name'>): string {
  if (!name) return t(`statement.kinds.${kind}`);
  return kind === 'vacationAllowance' || kind === 'sickAllowance'
    ? t(`statement.continued.${kind}`, { name })
    : name;
}

/** Returns the name with the line's percent: "Nachtzuschlag 25 %". */
export function getLineTitle(locale: Locale, line: Line): string {
  const share = line.formula.type === 'time' && line.formula.share;
  const name = getLineName(locale, line);
  return share ? `${name} ${locale.formatPercent(share.percent)}` : name;
}

function describeShares(
  { formatPercent, formatCents }: Locale,
  shares: readonly PercentShare[],
): string {
  const [first] = shares;
  if (
    first &&
    shares.length > 1 &&
    shares.every(({ baseCents, percent }) => baseCents === first.baseCents && percent > 0)
  ) {
    return `(${shares.map(({ percent }) => formatPercent(percent)).join(' + ')}) × ${formatCents(first.baseCents)}`;
  }
  return shares
    .map(({ baseCents, percent }) => `${formatPercent(percent)} × ${formatCents(baseCents)}`)
    .join(' + ')
    .replaceAll('+ −', '− ');
}

/** Returns the formula with the month's numbers, as a slip prints it, or an empty text. */
export function describeFormula(locale: Locale, formula: Formula): string {
  const { t, formatCents, formatNumber } = locale;
  switch (formula.type) {
    case 'time':
      return `${formatDuration(formula.minutes)} × ${locale.formatMicroEuros(formula.hourlyMicroEuros)}`;
    case 'days':
      return `${t('common.dayCount', { count: formula.dayCount, value: formatNumber(formula.dayCount) })} × ${formatCents(formula.dailyCents)}`;
    case 'salary':
      return formula.parts
        .filter(({ dayCount }) => dayCount < formula.monthDayCount)
        .map(
          ({ monthlyCents, dayCount }) =>
            `${formatCents(monthlyCents)} × ${dayCount}/${formula.monthDayCount}`,
        )
        .join(' + ');
    case 'percent':
      return describeShares(locale, formula.shares);
    case 'wageTax':
      return t('statement.taxClass', { taxClass: formula.taxClass });
    case 'oneTimeTax': {
      const difference = `${formatCents(formula.annualTaxAfterCents)} − ${formatCents(formula.annualTaxBeforeCents)}`;
      return formula.factor === 1
        ? difference
        : `(${difference}) × ${formatNumber(formula.factor)}`;
    }
    case 'solidarity':
    case 'fixed':
      return '';
  }
}

function describeExemption(
  { t, formatCents }: Locale,
  { amountCents, taxFreeCents }: Line,
): string {
  if (taxFreeCents === 0) return '';
  return taxFreeCents === amountCents
    ? t('statement.taxFree')
    : t('statement.partlyTaxFree', { amount: formatCents(taxFreeCents) });
}

/** Returns the text below a line's title: "37:30 h × 5,00 € · steuerfrei". */
export function describeLine(locale: Locale, line: Line): string {
  const { formula, earnedMonth } = line;
  return [
    line.isOneTime && !line.ruleId && locale.t('statement.onOneTimePay'),

    describeFormula(locale, formula),
    formula.type === 'fixed' && line.days.map(({ date }) => locale.formatShortDay(date)).join(', '),
    line.employedMonthCount &&
      locale.t('statement.twelfths', { monthCount: line.employedMonthCount }),
    describeExemption(locale, line),
    earnedMonth &&
      locale.t('statement.fromMonth', {
        month: locale.formatMonthName(getMonthNumber(earnedMonth)),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}
