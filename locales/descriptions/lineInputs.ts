import type { Formula, Line } from '@/domain/earnings/line';

import type { de } from '../de';
import { formatDuration } from '../formatting';
import type { Locale } from '../locale';

type InputKey = keyof typeof de.explanation.inputs;
type Inputs = Partial<Record<InputKey, string>>;

function formatFormulaInputs(locale: Locale, formula: Formula): Inputs {
  const { formatCents, formatNumber, formatPercent } = locale;
  const formatFactor = (factor: number) => (factor === 1 ? undefined : formatNumber(factor));
  switch (formula.type) {
    case 'time':
      return {
        time: `${formatDuration(formula.minutes)} = ${locale.formatDecimalHours(formula.minutes)}`,
        hourlyRate: formula.share && formatCents(formula.share.baseCents),
        percent: formula.share && formatPercent(formula.share.percent),
        perHour: locale.formatMicroEuros(formula.hourlyMicroEuros),
      };
    case 'days':
      return {
        earlierAllowances: formula.average && formatCents(formula.average.totalCents),
        earlierWorkedDays: formula.average && formatNumber(formula.average.workedDayCount),
        perDay: formatCents(formula.dailyCents),
        dayCount: formatNumber(formula.dayCount),
      };
    case 'salary':
      return {
        monthlyPay: formula.parts.map(({ monthlyCents }) => formatCents(monthlyCents)).join('\n'),
        paidDays: formula.parts
          .map(({ dayCount }) => `${dayCount}/${formula.monthDayCount}`)
          .join('\n'),
      };
    case 'percent':
      return {
        base: [...new Set(formula.shares.map(({ baseCents }) => formatCents(baseCents)))].join(
          '\n',
        ),
        percent: formula.shares.map(({ percent }) => formatPercent(percent)).join('\n'),
      };
    case 'wageTax':
      return {
        taxableGross: formatCents(formula.taxableCents),
        taxDays: formula.dayCount?.toString(),
        annualWage: formatCents(formula.assessment.wageCents),
        provisionAllowance: formatCents(-formula.assessment.provisionAllowanceCents),
        otherAllowances: formatCents(-formula.assessment.otherAllowancesCents),
        income: formatCents(formula.assessment.incomeCents),
        factor: formatFactor(formula.factor),
        annualTax: formatCents(formula.assessment.taxCents),
      };
    case 'oneTimeTax':
      return {
        expectedAnnualPay: formatCents(formula.expectedAnnualPayCents),
        oneTimePay: formatCents(formula.paymentCents),
        annualTaxAfter: formatCents(formula.annualTaxAfterCents),
        annualTaxBefore: formatCents(formula.annualTaxBeforeCents),
        factor: formatFactor(formula.factor),
      };
    case 'solidarity':
      return {
        surchargeBase: formatCents(formula.annualBaseCents),
        threshold: formatCents(formula.thresholdCents),
        percent: formatPercent(formula.percent),
        phaseIn: formatPercent(formula.phaseInPercent),
      };
    case 'fixed':
      return {};
  }
}

/** Lists the figures that went into a line, in the order of its calculation. */
export function listLineInputs(locale: Locale, line: Line): { label: string; value: string }[] {
  const { formatCents } = locale;
  const inputs = formatFormulaInputs(locale, line.formula);
  if (line.baseWageCents !== undefined) inputs.baseWage = formatCents(line.baseWageCents);
  if (line.baseWageCents !== undefined || line.taxFreeCents !== 0) {
    inputs.taxFree = formatCents(line.taxFreeCents);
    inputs.contributionFree = formatCents(line.contributionFreeCents);
  }
  return (Object.keys(inputs) as InputKey[]).flatMap((key) => {
    const value = inputs[key];
    return value ? [{ label: locale.t(`explanation.inputs.${key}`), value }] : [];
  });
}
