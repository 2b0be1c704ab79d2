import type { SystemLinks } from '@/shared/services/system-links';
import { expoSystemLinks } from '@/shared/services/system-links/expo-system-links';
import { showToast } from '@/shared/ui';

export const browserSystemLinks: SystemLinks = {
  ...expoSystemLinks,
  openAppSettings: () =>
    Promise.resolve(showToast({ message: 'A phone opens its settings here.' })),
};
