import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { IsoDate, IsoMonth } from '@/domain/model/dates';
import type { RuleKind } from '@/domain/model/rules/rule';
import type { HelpTopic } from '@/locales/help';

/** An editor without an id or an index creates a new record. */
export type Routes = {
  Calendar: undefined;
  DayDetail: { date: IsoDate };
  Absence: { date: IsoDate };
  Rotation: { month: IsoMonth };
  Shifts: undefined;
  ShiftEditor: { shiftTypeId?: string };
  Templates: undefined;
  AppointmentTemplateEditor: { templateId?: string };
  ExpenseTemplateEditor: { templateId?: string };
  Holidays: undefined;
  HolidayEditor: { year: number };
  Calculation: { month: IsoMonth };
  YearOverview: { year: number };
  MonthInputs: { month: IsoMonth };
  SlipCheck: { month: IsoMonth };
  WhatIf: { date: IsoDate };
  Rules: undefined;
  RuleEditor: { kind: RuleKind; ruleId?: string };
  Presets: undefined;
  PaySettings: undefined;
  PayRateEditor: { index?: number };
  ContractEditor: { index?: number };
  TaxEditor: { index?: number };
  TimeAccount: undefined;
  TimeAccountMonth: { month: IsoMonth };
  CorrectionEditor: { correctionId?: string; isOpeningBalance?: boolean };
  OvertimeAccount: undefined;
  PayoutEditor: { payoutId?: string };
  Vacation: undefined;
  VacationEditor: { year: number };
  Reports: { month: IsoMonth };
  PrintMonth: { month: IsoMonth };
  Layouts: undefined;
  LayoutEditor: { layoutId?: string };
  Widgets: undefined;
  Unlock: undefined;
  Welcome: undefined;
  Profiles: undefined;
  ProfileSetup: undefined;
  ProfileEditor: { profileId: string };
  Backup: undefined;
  Help: undefined;
  HelpPage: { topic: HelpTopic };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export function useAppNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
