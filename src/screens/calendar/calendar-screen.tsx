import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { describeHome } from '@/shared/domain/address';
import { useCalendar } from '@/shared/hooks/use-calendar';
import { useLanguage } from '@/shared/i18n';
import { useProfile } from '@/shared/stores/profile';
import { colours } from '@/shared/theme';
import { Screen, ScreenHeader } from '@/shared/ui';

import { CalendarDates } from './calendar-dates';
import { CalendarFooter } from './calendar-footer';
import { CalendarStatus } from './calendar-status';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const profile = useProfile();
  const calendar = useCalendar();
  const [refreshing, startRefreshing] = useTransition();
  const refresh = (): void => startRefreshing(calendar.refresh);

  return (
    <Screen
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colours.accent}
          colors={[colours.accent]}
          progressBackgroundColor={colours.raised}
        />
      }
    >
      <ScreenHeader title={t('tabs.index')} subtitle={describeHome(profile, language)} />
      <CalendarStatus calendar={calendar} onRetry={refresh} />
      <CalendarDates calendar={calendar} />
      <CalendarFooter calendar={calendar} onRefresh={refresh} />
    </Screen>
  );
}
