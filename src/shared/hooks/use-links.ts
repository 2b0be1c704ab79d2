import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

/** Opens things outside the app, and says so when the phone cannot. */
export function useLinks(): { openUrl: (url: string) => void; openAppSettings: () => void } {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const reportFailure = (): void => showToast({ message: t('cannotOpen'), failed: true });
  return {
    openUrl: (url) => void systemLinks.openUrl(url).catch(reportFailure),
    openAppSettings: () => void systemLinks.openAppSettings().catch(reportFailure),
  };
}
