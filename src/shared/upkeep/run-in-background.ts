import { i18n } from '@/shared/i18n';
import type { Services } from '@/shared/services';
import { loadStores } from '@/shared/stores/load-stores';
import { useProfileStore } from '@/shared/stores/profile';
import { flushStorage } from '@/shared/stores/storage';

import { catchUp } from './refresh-calendar';

/** The weekly task. It shares the stores of a running app, which load only once. */
export async function runInBackground(services: Services): Promise<void> {
  await loadStores();
  const { profile } = useProfileStore.getState();
  if (!profile) return;
  await i18n.changeLanguage(profile.language);
  await catchUp(services);
  await flushStorage();
}
