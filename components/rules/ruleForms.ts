import type { ComponentType } from 'react';

import { DEFAULT_EMPLOYER_PERCENT } from '@/domain/model/rules/monthlyRules';
import type { Rule, RuleKind } from '@/domain/model/rules/rule';
import { createHourWindow } from '@/domain/presets/preset';
import { VBL_RATES } from '@/domain/presets/publicSectorPreset';
import type { HelpTopic } from '@/locales/help';

import { BonusRuleFields } from './fields/BonusRuleFields';
import { DailyRuleFields, DailyRuleOptions } from './fields/dailyRuleFields';
import {
  AssetBuildingFields,
  CommissionFields,
  CompanyPensionFields,
  MonthlyAllowanceFields,
  MonthlyAllowanceOptions,
  MonthlyAmountField,
  PublicSectorPensionFields,
} from './fields/monthlyRuleFields';
import { OvertimeRuleFields, ShiftRuleFields, ShiftRuleOptions } from './fields/shiftRuleFields';

interface RuleForm {
  icon: string;
  helpTopic: HelpTopic;
  Fields: ComponentType<{ kind: RuleKind }>;
  /** The fields under "More options". */
  Options?: ComponentType<{ kind: RuleKind }>;
  /** The values of a new rule. */
  defaults?: Partial<Rule>;
}

const SHIFT = {
  helpTopic: 'shiftRules',
  Fields: ShiftRuleFields,
  Options: ShiftRuleOptions,
} as const;
const DAILY = {
  helpTopic: 'dailyRules',
  Fields: DailyRuleFields,
  Options: DailyRuleOptions,
} as const;
const BONUS = { helpTopic: 'bonuses', Fields: BonusRuleFields } as const;

export const RULE_FORMS: Record<RuleKind, RuleForm> = {
  night: {
    ...SHIFT,
    icon: 'bedtime',
    defaults: { percent: 25, window: createHourWindow(22, 6), taxExempt: true },
  },
  sunday: { ...SHIFT, icon: 'weekend', defaults: { percent: 50, weekdays: [7], taxExempt: true } },
  holiday: { ...SHIFT, icon: 'star', defaults: { percent: 125, onHoliday: true, taxExempt: true } },
  shiftAllowance: { ...SHIFT, icon: 'work_history', defaults: { percent: 10 } },
  hourlyBonus: { ...SHIFT, icon: 'timer' },
  overtime: {
    icon: 'more_time',
    helpTopic: 'overtimeRules',
    Fields: OvertimeRuleFields,
    defaults: { percent: 25 },
  },
  mealAllowance: {
    ...DAILY,
    icon: 'restaurant',
    defaults: { amountCents: 1400, minimumMinutes: 481, taxExempt: true },
  },
  travel: { ...DAILY, icon: 'directions_car' },
  attendanceBonus: { ...DAILY, icon: 'how_to_reg' },
  monthlyAllowance: {
    icon: 'payments',
    helpTopic: 'monthlyRules',
    Fields: MonthlyAllowanceFields,
    Options: MonthlyAllowanceOptions,
    defaults: { isProrated: true },
  },
  holidayBonus: { ...BONUS, icon: 'beach_access', defaults: { months: [6] } },
  christmasBonus: { ...BONUS, icon: 'redeem', defaults: { months: [11] } },
  oneTimeBonus: { ...BONUS, icon: 'workspace_premium' },
  commission: { icon: 'trending_up', helpTopic: 'monthlyRules', Fields: CommissionFields },
  companyPension: {
    icon: 'savings',
    helpTopic: 'pensions',
    Fields: CompanyPensionFields,
    defaults: { employerPercent: DEFAULT_EMPLOYER_PERCENT },
  },
  publicSectorPension: {
    icon: 'account_balance',
    helpTopic: 'pensions',
    Fields: PublicSectorPensionFields,
    defaults: VBL_RATES.vblWest,
  },
  assetBuilding: {
    icon: 'account_balance_wallet',
    helpTopic: 'monthlyRules',
    Fields: AssetBuildingFields,
  },
  parking: { icon: 'local_parking', helpTopic: 'monthlyRules', Fields: MonthlyAmountField },
};
