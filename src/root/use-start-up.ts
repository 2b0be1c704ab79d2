import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { pickLanguage } from '@/shared/domain/text';
import { i18n } from '@/shared/i18n';
import { loadStores } from '@/shared/stores/load-stores';
import { useProfileStore } from '@/shared/stores/profile';
import { iconFont } from '@/shared/ui';

async function restoreHousehold(): Promise<void> {
  await loadStores();
  const phoneLanguage = pickLanguage(getLocales().map((locale) => locale.languageCode));
  await i18n.changeLanguage(useProfileStore.getState().profile?.language ?? phoneLanguage);
}

/** True once the first screen can be drawn. Waits for the device only, never for the network. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...iconFont,
  });
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void restoreHousehold().finally(() => setRestored(true));
  }, []);

  return restored && (fontsLoaded || fontError !== null);
}
