import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Services } from '@/services/services';
import type { DataState } from '@/store/dataStore';
import type { TrialState } from '@/store/trialStore';

interface AppEnvironment {
  services: Services;
  dataStore: StoreApi<DataState>;
  trialStore: StoreApi<TrialState>;
}

export const AppContext = createContext<AppEnvironment | undefined>(undefined);

export function useAppEnvironment(): AppEnvironment {
  const environment = use(AppContext);
  if (!environment) throw new Error('useAppEnvironment requires an AppContext provider');
  return environment;
}

export function useServices(): Services {
  return useAppEnvironment().services;
}

export function useDataStore<Selection>(select: (state: DataState) => Selection): Selection {
  return useStore(useAppEnvironment().dataStore, select);
}

export function useTrialStore<Selection>(select: (state: TrialState) => Selection): Selection {
  return useStore(useAppEnvironment().trialStore, select);
}
