import '@expo/metro-runtime';

import { Root } from '@/root/root';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';


import { SampleDataControl } from './control/sample-data-control';
import { devServices } from './services';

// Phones take inactive tabs off the screen by default; a browser must be told to.
enableScreens();

registerRootComponent(() => (
  <>
    <Root services={devServices} />
    <SampleDataControl />
  </>
));
