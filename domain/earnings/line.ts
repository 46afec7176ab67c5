/** A statement line carries everything that explains it, so that screens recompute nothing. */
import { calculateTimeCents, divideAndRound, roundMinutes, sumBy } from '../model/arithmetic';
import type { IsoDate, IsoMonth } from '../model/dates';
import type { Rule, RuleKind } from '../model/rules/rule';
import type { TaxClass } from '../model/terms';
import type { AnnualAssessment } from '../tax/wageTax';

export const TAX_KINDS = ['wageTax', 'solidarity', 'churchTax'] as const;
export const CONTRIBUTION_KINDS = ['health', 'care', 'pension', 'unemployment'] as const;

export type ContributionKind = (typeof CONTRIBUTION_KINDS)[number];
export type LineKind =
  | RuleKind
  | (typeof TAX_KINDS)[number]
  | ContributionKind
  | 'workedTime'
  | 'vacationPay'
  | 'sickPay'
  | 'holidayPay'
  | 'salary'
  | 'timePayout'
  | 'vacationAllowance'
  | 'sickAllowance'
  | 'expense'
  | 'adjustment'
  | 'privateSubsidy';

export interface HourlyAmount {
  hourlyMicroEuros: number;
  /** Set when the amount is a percent of an hourly rate. */
  share?: PercentShare;
}

export interface PercentShare {
  baseCents: number;
  percent: number;
}

export interface MonthPart {
  monthlyCents: number;
  dayCount: number;
}

export type Formula =
  | { type: 'fixed' }
  | ({ type: 'time'; minutes: number } & HourlyAmount)
  | {
      type: 'days';
      dayCount: number;
      dailyCents: number;
      /** Set when `dailyCents` is an average of earlier months. */
      average?: { totalCents: number; workedDayCount: number };
    }
  | { type: 'salary'; parts: MonthPart[]; monthDayCount: number }
  | { type: 'percent'; shares: PercentShare[] }
  | {
      type: 'wageTax';
      taxClass: TaxClass;
      factor: number;
      taxableCents: number;
      /** Set in a partial month, which is taxed by day. */
      dayCount?: number;
      assessment: AnnualAssessment;
    }
  | {
      type: 'oneTimeTax';
      factor: number;
      paymentCents: number;
      expectedAnnualPayCents: number;
      annualTaxBeforeCents: number;
      annualTaxAfterCents: number;
    }
  | {
      type: 'solidarity';
      annualBaseCents: number;
      thresholdCents: number;
      percent: number;
      phaseInPercent: number;
    };

export interface LineDay {
  date: IsoDate;
  /** Minutes under a `time` formula, otherwise days. */
  quantity: number;
}

export interface Line {
  kind: LineKind;
  /** The user's name for the rule, expense or adjustment. */
  name?: string;
  ruleId?: string;
  amountCents: number;
  taxFreeCents: number;
  contributionFreeCents: number;
  /** The Grundlohn that limits `taxFreeCents`. */
  baseWageCents?: number;
  isOneTime: boolean;
  /** Set when the line belongs to an earlier month: a delayed allowance, or the March clause. */
  earnedMonth?: IsoMonth;
  formula: Formula;
  /** Set when a bonus is reduced to this many twelfths of what `formula` gives. */
  employedMonthCount?: number;
  days: LineDay[];
  /** Undefined when only the contract governs the line. */
  legalBasis?: string;
}

const ALLOWANCE_EXEMPTION_BASIS = '§ 3b EStG, § 1 SvEV';
const LEGAL_BASES: Partial<Record<LineKind, string>> = {
  workedTime: '§ 611a BGB',
  salary: '§ 611a BGB',
  vacationPay: '§ 11 BUrlG',
  vacationAllowance: '§ 11 BUrlG',
  sickPay: '§§ 3, 4 EFZG',
  sickAllowance: '§ 4 EFZG',
  holidayPay: '§ 2 EFZG',
  night: ALLOWANCE_EXEMPTION_BASIS,
  sunday: ALLOWANCE_EXEMPTION_BASIS,
  holiday: ALLOWANCE_EXEMPTION_BASIS,
  mealAllowance: '§ 9 Abs. 4a EStG',
  travel: '§ 40 Abs. 2 EStG',
  assetBuilding: '§ 2 Abs. 6 5. VermBG',
  companyPension: '§ 3 Nr. 63 EStG, § 1 SvEV',
  publicSectorPension: '§ 3 Nr. 56, 63 EStG, § 1 SvEV',
  privateSubsidy: '§ 257 SGB V',
  wageTax: '§ 39b EStG',
  solidarity: '§§ 3, 4 SolZG',
  churchTax: '§ 51a EStG',
  health: '§§ 241, 242, 249 SGB V',
  care: '§§ 55, 58 SGB XI',
  pension: '§ 168 SGB VI',
  unemployment: '§§ 341, 346 SGB III',
};

type LineFields = Pick<Line, 'amountCents'> & Partial<Line>;

export function createLine(kind: LineKind, fields: LineFields): Line {
  return {
    kind,
    taxFreeCents: 0,
    contributionFreeCents: 0,
    isOneTime: false,
    formula: { type: 'fixed' },
    days: [],
    legalBasis: LEGAL_BASES[kind],
    ...fields,
  };
}

export function createRuleLine(rule: Rule, fields: LineFields): Line {
  return createLine(rule.kind, { name: rule.name, ruleId: rule.id, ...fields });
}

export function sumQuantities(days: readonly LineDay[]): number {
  return sumBy(days, ({ quantity }) => quantity);
}

/** Prices time. The minutes are rounded once, and then the amount. */
export function priceMinutes(
  exactMinutes: number,
  { hourlyMicroEuros, share }: HourlyAmount,
  days: LineDay[] = [],
): LineFields {
  const minutes = roundMinutes(exactMinutes);
  return {
    amountCents: calculateTimeCents(minutes, hourlyMicroEuros),
    formula: { type: 'time', minutes, hourlyMicroEuros, share },
    days,
  };
}

/** `dayCount` is a multiple of 0.5. */
export function calculateDaysCents(dayCount: number, dailyCents: number): number {
  return divideAndRound(2 * dayCount * dailyCents, 2);
}

export function priceDays(days: LineDay[], dailyCents: number): LineFields {
  const dayCount = sumQuantities(days);
  return {
    amountCents: calculateDaysCents(dayCount, dailyCents),
    formula: { type: 'days', dayCount, dailyCents },
    days,
  };
}

export function sumAmounts(lines: readonly Line[]): number {
  return sumBy(lines, ({ amountCents }) => amountCents);
}

export function sumAmountsOfKind(lines: readonly Line[], kind: LineKind): number {
  return sumAmounts(lines.filter((line) => line.kind === kind));
}

export function sumAmountsOfRule(lines: readonly Line[], ruleId: string): number {
  return sumAmounts(lines.filter((line) => line.ruleId === ruleId));
}

export function hasAmount(line: Line): boolean {
  return line.amountCents !== 0;
}

/** Pay belongs to total gross. Lines after net are signed: refunds are positive. */
export interface LineGroups {
  payLines: Line[];
  afterNetLines: Line[];
}
