import { Platform } from 'react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/model/dates';
import { deviceServices } from '@/services/deviceServices';
import { createFakeBilling } from '@/test/fakeBilling';

import { browserServices } from './browserServices';
import { createFakeHolidaySource } from './fakeHolidays';

const adjustableClock = {
  offsetDayCount: 0,
  getMilliseconds: (): number => Date.now() + adjustableClock.offsetDayCount * MILLISECONDS_PER_DAY,
};

export const devServices = {
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  clock: adjustableClock,
  holidaySource: createFakeHolidaySource(),
  billing: createFakeBilling(),
  // The widget library throws in Expo Go. This stand-in only makes the config screen reachable.
  widgetUpdater: Platform.OS === 'ios' ? undefined : { update: () => Promise.resolve() },
};
