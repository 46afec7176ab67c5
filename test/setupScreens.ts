import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 400, height: 4000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});

/** The navigation libraries use a deprecated API, and a sheet finds no native node under Jest. */
const LIBRARY_WARNING =
  /^(InteractionManager has been deprecated|Couldn't find the scrollable node)/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING.test(message)) printWarning(message, ...details);
};

beforeEach(() => jest.useFakeTimers());
