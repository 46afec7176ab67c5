/** The assumptions and warnings that belong beside a statement. */
import { listEarnedMonths } from '../earnings/earnings';
import { toHundredths } from '../model/arithmetic';
import {
  getMonthRange,
  getYear,
  type IsoDate,
  type IsoMonth,
  listEarlierMonthsInYear,
  listMonthsInYear,
} from '../model/dates';
import { findEmployedRange } from '../model/profile';
import { getTaxpayer } from '../tax/taxpayer';
import { selectTaxTable } from '../tax/taxTables';
import type { Payroll } from './payroll';

interface MinijobNotice {
  type: 'minijobLimit';
  limitCents: number;
  /** Negative above the limit. */
  remainingCents: number;
}

export type StatementNotice =
  | { type: 'daysBeforePayRate'; firstPaidDate: IsoDate }
  | {
      type: 'missingTaxTable' | 'fixedTaxYear' | 'provisionalTaxTable';
      year: number;
      tableYear: number;
    }
  | { type: 'estimatedMonths'; months: IsoMonth[] }
  | { type: 'privatePremium'; premiumCents: number }
  | MinijobNotice;

function listTaxTableNotices(payroll: Payroll, month: IsoMonth): StatementNotice[] {
  const { taxYear } = payroll.profile;
  const table = selectTaxTable(month, taxYear);
  const years = { year: taxYear ?? getYear(month), tableYear: getYear(table.validFrom) };
  const notices: StatementNotice[] = [];
  if (years.tableYear !== years.year) notices.push({ type: 'missingTaxTable', ...years });
  else if (years.year !== getYear(month)) notices.push({ type: 'fixedTaxYear', ...years });
  if (table.isProvisional && payroll.getStatement(month).taxLines.length > 0)
    notices.push({ type: 'provisionalTaxTable', ...years });
  return notices;
}

export function findMinijobNotice(payroll: Payroll, month: IsoMonth): MinijobNotice | undefined {
  const { employmentType, contributoryGrossCents } = payroll.getStatement(month);
  if (employmentType !== 'minijob') return undefined;
  const limitCents = toHundredths(
    selectTaxTable(month, payroll.profile.taxYear).insurance.minijobLimit,
  );
  return { type: 'minijobLimit', limitCents, remainingCents: limitCents - contributoryGrossCents };
}

export function listStatementNotices(payroll: Payroll, month: IsoMonth): StatementNotice[] {
  const { profile } = payroll;
  const statement = payroll.getStatement(month);
  const notices: StatementNotice[] = [];

  const firstPaidDate = profile.payRates[0]?.validFrom;
  const employedRange = findEmployedRange(profile, getMonthRange(month));
  if (firstPaidDate && employedRange && employedRange.startDate < firstPaidDate) {
    notices.push({ type: 'daysBeforePayRate', firstPaidDate });
  }

  const { hasHealthInsurance, privatePremiumCents } = getTaxpayer(profile, month);
  if (!hasHealthInsurance && privatePremiumCents > 0)
    notices.push({ type: 'privatePremium', premiumCents: privatePremiumCents });

  const minijobNotice = findMinijobNotice(payroll, month);
  if (minijobNotice) {
    notices.push(minijobNotice);
  } else if (statement.oneTimeCents > 0) {
    const usesMarchClause = statement.contributionLines.some(({ earnedMonth }) => earnedMonth);
    const previousYearMonths = usesMarchClause ? listMonthsInYear(getYear(month) - 1) : [];
    const months = [...previousYearMonths, ...listEarlierMonthsInYear(month)].filter(
      (earlierMonth) => !payroll.getMonthTime(earlierMonth).isComplete,
    );
    if (months.length > 0) notices.push({ type: 'estimatedMonths', months });
  }
  return [...notices, ...listTaxTableNotices(payroll, month)];
}

/** Lists `month` and the months whose allowances it pays, as far as they are employed but incomplete. */
export function listIncompleteSourceMonths(payroll: Payroll, month: IsoMonth): IsoMonth[] {
  return [...new Set([month, ...listEarnedMonths(payroll.profile, month)])].filter(
    (sourceMonth) =>
      findEmployedRange(payroll.profile, getMonthRange(sourceMonth)) &&
      !payroll.getMonthTime(sourceMonth).isComplete,
  );
}
