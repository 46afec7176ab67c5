import type { WidgetSnapshot } from '@/formats/widgetSnapshot';

import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Files } from './files';
import type { HolidaySource } from './holidaySource';
import type { Printer } from './printer';
import type { SecureStorage } from './secureStorage';
import type { KeyValueStorage } from './storage';

export interface WidgetUpdater {
  update: (snapshot: WidgetSnapshot) => Promise<void>;
}

/** Everything outside the app. An entry point builds these and passes them to `App`. */
export interface Services {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  clock: Clock;
  createId: () => string;
  holidaySource: HolidaySource;
  billing: Billing;
  printer: Printer;
  files: Files;
  /** Undefined on a platform without widgets. */
  widgetUpdater?: WidgetUpdater;
}
