import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import { suppressClicksAfterDrags } from './mouseDrags';

if (Platform.OS === 'web') suppressClicksAfterDrags();
registerRootComponent(DevApp);
