import type { Language } from '@/locales/language';
import { createLocale } from '@/locales/locale';
import { getToday } from '@/services/clock';
import { createDataStore } from '@/store/dataStore';

import { createDemoProfile } from './demo/createDemoProfile';
import { DEMO_WORKERS, type DemoWorker } from './demo/demoWorkers';
import { devServices } from './devServices';

export interface DevAction {
  label: string;
  /** The app restarts afterwards. */
  run: () => unknown;
}

async function addDemoProfile(worker: DemoWorker, language: Language): Promise<void> {
  const { loadData, addProfile, flushWrites } = createDataStore(devServices).getState();
  await loadData();
  addProfile(
    createDemoProfile(
      worker,
      createLocale(language),
      getToday(devServices.clock),
      devServices.createId,
    ),
  );
  await flushWrites();
}

export function listDevActions(language: Language): DevAction[] {
  const { clock, holidaySource } = devServices;
  return [
    ...DEMO_WORKERS.map((worker) => ({
      label: `Demo: ${worker.name}`,
      run: () => addDemoProfile(worker, language),
    })),
    { label: 'Clock +31 days', run: () => (clock.offsetDayCount += 31) },
    { label: 'Reset clock', run: () => (clock.offsetDayCount = 0) },
    holidaySource.failure
      ? { label: 'Go online', run: () => (holidaySource.failure = undefined) }
      : { label: 'Go offline', run: () => (holidaySource.failure = 'offline') },
  ];
}
