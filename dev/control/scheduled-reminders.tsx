import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { belgianClockTime, belgianDate } from '@/shared/domain/dates';
import { useClock } from '@/shared/hooks/use-clock';
import { Row, RowGroup, Section } from '@/shared/ui';

import { scenarioReminderScheduler } from '../stand-ins/reminder-scheduler';

/** Pressing a row is tapping that notification. */
export function ScheduledReminders({ onTap }: { onTap: () => void }): ReactElement {
  const queue = useStore(scenarioReminderScheduler.scheduled);
  const shownCount = useClock((now) => queue.filter(({ at }) => at <= now).length);
  const scheduled = queue.slice(shownCount);

  function tap(): void {
    onTap();
    scenarioReminderScheduler.tap();
  }

  return (
    <Section title="Scheduled reminders">
      <View role="group" aria-label="Scheduled reminders">
        <RowGroup>
          {scheduled.length === 0 && <Row title="No reminders are scheduled" />}
          {scheduled.map(({ id, at, title, body }) => (
            <Row
              key={id}
              title={`${belgianDate(at)} ${belgianClockTime(at)} · ${title}`}
              subtitle={body}
              onPress={tap}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
