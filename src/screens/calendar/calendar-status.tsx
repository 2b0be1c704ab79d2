import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calendar } from '@/shared/hooks/use-calendar';
import { useOnline } from '@/shared/hooks/use-online';
import { type Action, Banner, Button, EmptyState, type IconName, Loading } from '@/shared/ui';

import { useLastUpdated } from './use-last-updated';

const PROBLEMS = {
  'no-address': { icon: 'home-map-marker', remedy: 'setAddress' },
  'no-calendar': { icon: 'calendar-remove-outline', remedy: 'checkAddress' },
  'street-not-found': { icon: 'map-marker-question-outline', remedy: 'checkAddress' },
  'number-not-found': { icon: 'map-marker-question-outline', remedy: 'checkAddress' },
  offline: { icon: 'wifi-off', remedy: 'retry' },
  unreachable: { icon: 'cloud-alert-outline', remedy: 'retry' },
} as const satisfies Record<string, { icon: IconName; remedy: string }>;

function problemOf(
  { status, failure }: Calendar,
  online: boolean,
): keyof typeof PROBLEMS | undefined {
  if (status === 'no-address' || status === 'no-calendar') return status;
  if (failure === 'street-not-found' || failure === 'number-not-found') return failure;
  if (!online) return 'offline';
  return failure && 'unreachable';
}

/** Says what is wrong with the published calendar: briefly above dates, in full without any. */
export function CalendarStatus({
  calendar,
  onRetry,
}: {
  calendar: Calendar;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['calendar', 'common']);
  const problem = problemOf(calendar, useOnline());
  const lastUpdated = useLastUpdated(calendar.fetchedAt);
  const hasDates = calendar.collections.length > 0;

  if (calendar.status === 'loading')
    return <Loading label={t('loading')} rows={hasDates ? 0 : 4} />;
  if (!problem) return null;

  const { icon, remedy } = PROBLEMS[problem];
  const title = t(`problem.${problem}.title`);
  const action: Action =
    remedy === 'retry'
      ? { label: t('common:retry'), onPress: onRetry }
      : { label: t(remedy), onPress: () => router.navigate('/settings/address') };

  if (hasDates) {
    const ownDaysOnly = problem === 'no-address' || problem === 'no-calendar';
    return (
      <Banner
        icon={icon}
        tone={ownDaysOnly ? 'muted' : 'warning'}
        title={title}
        message={calendar.status === 'ready' ? lastUpdated : t('ownDaysOnly')}
        action={problem === 'offline' ? undefined : action}
      />
    );
  }
  return (
    <EmptyState icon={icon} title={title} message={t(`problem.${problem}.message`)}>
      <Button {...action} />
      <Button
        variant="secondary"
        label={t('addOwnDays')}
        onPress={() => router.navigate('/settings/own-day')}
      />
    </EmptyState>
  );
}
