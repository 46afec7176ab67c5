import './cryptoGlobal';

import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';

import { deviceBilling } from './billing';
import { deviceClock } from './clock';
import { deviceFiles } from './files';
import { createHttpHolidaySource } from './holidaySource';
import { devicePrinter } from './printer';
import { deviceSecureStorage } from './secureStorage';
import type { Services } from './services';
import { deviceStorage } from './storage';

export const deviceServices: Services = {
  storage: deviceStorage,
  secureStorage: deviceSecureStorage,
  clock: deviceClock,
  createId: randomUUID,
  holidaySource: createHttpHolidaySource({
    baseUrl: process.env.EXPO_PUBLIC_HOLIDAY_API_URL,
    isOffline: async () => (await getNetworkStateAsync()).isConnected === false,
  }),
  billing: deviceBilling,
  printer: devicePrinter,
  files: deviceFiles,
};
