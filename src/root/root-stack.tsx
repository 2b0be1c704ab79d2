import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfileStore } from '@/shared/stores/profile';

import { useUpkeep } from './use-upkeep';

const screenOptions = { headerShown: false };

export function RootStack(): ReactElement {
  const onboarded = useProfileStore((state) => state.profile !== null);
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(household)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="(onboarding)/welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export function HouseholdStack(): ReactElement {
  useUpkeep();
  return <Stack screenOptions={screenOptions} />;
}
