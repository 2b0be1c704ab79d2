import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderTimeField } from '@/features/reminder-time';
import { useReminders } from '@/shared/hooks/use-reminders';
import { updateProfile, useProfile } from '@/shared/stores/profile';
import { switchReminders } from '@/shared/stores/reminders';
import { colours } from '@/shared/theme';
import { RowGroup, Screen, ScreenHeader, Section, SwitchRow } from '@/shared/ui';

import { ExactAlarmHint } from './exact-alarm-hint';
import { ReminderStatus } from './reminder-status';
import { StreamSwitches } from './stream-switches';
import { TestReminderButton } from './test-reminder-button';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { reminderTime } = useProfile();
  const { enabled, permission } = useReminders();

  return (
    <Screen>
      <ScreenHeader withBack title={t('title')} subtitle={t('subtitle')} />
      <RowGroup>
        <SwitchRow
          icon="bell"
          iconColour={colours.accent}
          title={t('masterSwitch')}
          value={enabled}
          onChange={switchReminders}
        />
      </RowGroup>
      {enabled && (
        <>
          <ReminderStatus />
          <Section title={t('time.label')}>
            <ReminderTimeField
              value={reminderTime}
              onChange={(time) => updateProfile({ reminderTime: time })}
            />
          </Section>
          <StreamSwitches />
          {permission === 'granted' && (
            <>
              <TestReminderButton />
              <ExactAlarmHint />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
