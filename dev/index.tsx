import '@expo/metro-runtime';
import './hidden-screens.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { Root } from '@/root/root';
import { TextScaleContext } from '@/shared/ui';

import { SampleDataControl } from './control/sample-data-control';
import { useScenarioStore } from './scenario.store';
import { devServices, devServicesWithoutKeys } from './services';
import { browserTextScale } from './stand-ins/text-scale';

// Phones take inactive tabs off the screen by default; a browser must be told to.
enableScreens();

function DevApp(): ReactElement {
  const withoutKeys = useScenarioStore((scenarios) => scenarios['no-keys']);
  return (
    <TextScaleContext value={browserTextScale}>
      <Root services={withoutKeys ? devServicesWithoutKeys : devServices} />
      <SampleDataControl />
    </TextScaleContext>
  );
}

registerRootComponent(DevApp);
