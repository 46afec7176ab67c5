import { useStoreWithEqualityFn } from 'zustand/traditional';

import { selectLayout, type Settings } from '@/domain/model/appState';
import { getMonth, type IsoDate, type IsoMonth } from '@/domain/model/dates';
import type { Layout } from '@/domain/model/layout';
import type { Profile } from '@/domain/model/profile';
import type { Payroll } from '@/domain/statement/payroll';
import type { DataState } from '@/store/dataStore';

import { useAppEnvironment, useDataStore, useTrialStore } from './AppContext';

/** The navigator mounts a profile's screens only while a profile is active. */
export function getActivePayroll({ payroll }: DataState): Payroll {
  if (!payroll) throw new Error('No profile is active');
  return payroll;
}

export function usePayroll(): Payroll {
  return useDataStore(getActivePayroll);
}

export function useProfile(): Profile {
  return usePayroll().profile;
}

function hasEqualJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Selects a small, plain value. The component renders again only when its content changes. */
export function usePayrollSelection<Selection>(select: (payroll: Payroll) => Selection): Selection {
  return useStoreWithEqualityFn(
    useAppEnvironment().dataStore,
    (state) => select(getActivePayroll(state)),
    hasEqualJson,
  );
}

export function useSettings(): Settings {
  return useDataStore((state) => state.appState.settings);
}

export function useToday(): IsoDate {
  return useTrialStore((state) => state.today);
}

export function useCurrentMonth(): IsoMonth {
  return getMonth(useToday());
}

export function useIsLocked(): boolean {
  return useTrialStore((state) => state.status?.type === 'expired');
}

export function useLayout(): Layout {
  return selectLayout(useSettings(), useIsLocked());
}
