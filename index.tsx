import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/root/root';
import { defineBackgroundRefresh } from '@/shared/services/background-refresh/expo-background-refresh';
import { createProductionServices } from '@/shared/services/production-services';
import { runInBackground } from '@/shared/upkeep';

const services = createProductionServices();

defineBackgroundRefresh(() => runInBackground(services));
registerRootComponent(() => <Root services={services} />);
