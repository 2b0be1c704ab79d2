import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLinks } from '@/shared/hooks/use-links';
import { Banner } from '@/shared/ui';

const ANDROID_14 = 34;

/** Android 14 denies exact alarms until the user allows them, and Expo cannot tell whether they did. */
export function ExactAlarmHint(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { openAppSettings } = useLinks();
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14) return null;
  return (
    <Banner
      icon="alarm"
      message={t('late')}
      action={{ label: t('common:openPhoneSettings'), onPress: openAppSettings }}
    />
  );
}
