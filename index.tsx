import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/root/root';
import { createProductionServices } from '@/shared/services/production-services';

const services = createProductionServices();

registerRootComponent(() => <Root services={services} />);
