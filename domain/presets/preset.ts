import { deleteRule, startRuleFrom } from '../edits/ruleEdits';
import { scalePayRate } from '../edits/termEdits';
import { FIRST_DATE, type IsoDate } from '../model/dates';
import { changeHistoryFrom, findInForce, getInForce } from '../model/history';
import type { Profile } from '../model/profile';
import type { Rule, RuleKind } from '../model/rules/rule';
import type { TimeWindow } from '../model/rules/shiftRules';
import { type ContractTerms, DEFAULT_PAY_METHODS, type PayRate } from '../model/terms';

export const PRESET_RULE_NAMES = [
  'night',
  'coreNight',
  'sunday',
  'saturday',
  'holiday',
  'specialHoliday',
  'christmasEve',
  'newYearsEve',
  'bothEves',
  'overtime',
  'rotatingShifts',
  'shiftWork',
  'annualBonus',
  'vbl',
] as const;
export type PresetRuleName = (typeof PRESET_RULE_NAMES)[number];

type WithNameKey<Kind> = Kind extends Rule
  ? Omit<Kind, 'id' | 'name'> & { nameKey: PresetRuleName }
  : never;
export type PresetRule = WithNameKey<Rule>;

/** A preset creates ordinary, editable rules and settings. */
export interface Preset {
  rules: PresetRule[];
  terms?: Partial<ContractTerms>;
  payRate?: PayRate;
}

interface PresetOptions {
  /** Undefined applies the preset to all days. */
  startDate: IsoDate | undefined;
  createId: () => string;
  getRuleName: (nameKey: PresetRuleName) => string;
}

interface ApplyOptions extends PresetOptions {
  today: IsoDate;
}

/** Every agreement decides these for itself, so a second set of them would pay twice. */
const AGREEMENT_KINDS: RuleKind[] = ['night', 'sunday', 'holiday', 'overtime'];

export function createHourWindow(fromHour: number, toHour: number): TimeWindow {
  return { from: fromHour * 60, to: toHour * 60 };
}

/** Lists the rules that any preset replaces: the agreement's own kinds, and what a preset created before. */
export function listReplacedRules(
  profile: Profile,
  getRuleName: PresetOptions['getRuleName'],
): Rule[] {
  const presetNames = PRESET_RULE_NAMES.map(getRuleName);
  return profile.rules.filter(
    ({ kind, name }) => AGREEMENT_KINDS.includes(kind) || presetNames.includes(name),
  );
}

export function createPresetRules(
  preset: Preset,
  { startDate, createId, getRuleName }: PresetOptions,
): Rule[] {
  return preset.rules.map(({ nameKey, ...rule }) =>
    startRuleFrom({ ...rule, id: createId(), name: getRuleName(nameKey) }, startDate),
  );
}

/** The entered weekly hours replace those in force. Terms with other hours keep theirs. */
function applyTerms(
  { contractTerms }: Profile,
  preset: Preset,
  { startDate, today }: ApplyOptions,
): ContractTerms[] {
  const replacedHours = getInForce(contractTerms, startDate ?? today).weeklyTargetHours;
  return changeHistoryFrom(contractTerms, startDate, (terms) => {
    const { weeklyTargetHours } = terms;
    const keepsHours = weeklyTargetHours !== replacedHours;
    return {
      ...terms,
      ...DEFAULT_PAY_METHODS,
      ...preset.terms,
      ...(keepsHours && { weeklyTargetHours }),
    };
  });
}

/** The entered wage replaces the one in force. The others take only the preset's way of calculating. */
function applyPayRate(
  { payRates, contractTerms }: Profile,
  { payRate, terms }: Preset,
  { startDate, today }: ApplyOptions,
): PayRate[] {
  if (payRates.length === 0) return payRate ? [payRate] : [];
  const replacedRate = findInForce(payRates, startDate ?? today) ?? payRates[0];
  return changeHistoryFrom(payRates, startDate, ({ validFrom, type, amountCents }) => {
    if (!payRate || !terms?.weeklyTargetHours) return { validFrom, type, amountCents };
    const { weeklyTargetHours } = getInForce(contractTerms, validFrom ?? FIRST_DATE);
    const scaledRate = scalePayRate(payRate, weeklyTargetHours / terms.weeklyTargetHours || 1);
    const keepsAmount = type === payRate.type && amountCents !== replacedRate?.amountCents;
    return { ...scaledRate, validFrom, ...(keepsAmount && { amountCents }) };
  });
}

/** The settings of an earlier agreement end together with its rules. */
export function applyPreset(profile: Profile, preset: Preset, options: ApplyOptions): Profile {
  const replacedRules = listReplacedRules(profile, options.getRuleName);
  const replacesAgreement = replacedRules.length > 0;
  const { rules } = replacedRules.reduce(
    (current, { id }) => deleteRule(current, id, options.startDate),
    profile,
  );
  const applied = { ...profile, rules: [...rules, ...createPresetRules(preset, options)] };
  if (preset.terms || replacesAgreement)
    applied.contractTerms = applyTerms(profile, preset, options);
  if (preset.payRate || replacesAgreement)
    applied.payRates = applyPayRate(applied, preset, options);
  return applied;
}
