import { Mutex } from 'async-mutex';

import { belgianDate } from '@/shared/domain/dates';
import type { Profile } from '@/shared/domain/profile';
import { notificationId, planReminders, type ReminderPlan } from '@/shared/domain/reminders';
import { appliesAt, upcomingCollections } from '@/shared/domain/schedule';
import { STREAM_IDS } from '@/shared/domain/streams';
import type { Language } from '@/shared/domain/text';
import type { ReminderScheduler } from '@/shared/services/reminder-scheduler';
import { cachedSchedule } from '@/shared/stores/calendar-cache';
import { useOwnDaysStore } from '@/shared/stores/own-days';
import { useProfileStore } from '@/shared/stores/profile';
import {
  changeReminderSetting,
  useReminderSettingsStore,
  useReminderStatusStore,
} from '@/shared/stores/reminders';

import { wordNotice, wordReminder } from './reminder-messages';
import { type QueueEntry, replaceQueue } from './replace-queue';

export const renewalTurns = new Mutex();

function planFor(profile: Profile): ReminderPlan {
  const now = new Date();
  const published = cachedSchedule(profile)?.data?.collections ?? [];
  const ownDays = useOwnDaysStore.getState().ownDays.filter((day) => appliesAt(profile, day));
  return planReminders({
    collections: upcomingCollections(published, ownDays, belgianDate(now)),
    now,
    reminderTime: profile.reminderTime,
    settings: useReminderSettingsStore.getState().settings,
  });
}

function queueFor({ reminders, closingNoticeAt }: ReminderPlan, language: Language): QueueEntry[] {
  const entries = reminders.map((reminder) => ({
    ...reminder,
    message: wordReminder(reminder, language),
  }));
  if (!closingNoticeAt) return entries;
  const message = wordNotice('closing', language);
  return [...entries, { collection: null, at: closingNoticeAt, message }];
}

function recordNotificationIds({ reminders }: ReminderPlan): void {
  const { settings } = useReminderSettingsStore.getState();
  for (const streamId of STREAM_IDS) {
    const recorded = settings.find((setting) => setting.streamId === streamId)?.notificationIds;
    const notificationIds = reminders
      .filter(({ collection }) => collection.streamId === streamId)
      .map(({ collection, kind }) => notificationId(collection, kind));
    if (notificationIds.join() !== (recorded ?? []).join()) {
      changeReminderSetting(streamId, { notificationIds });
    }
  }
}

async function renew(scheduler: ReminderScheduler): Promise<void> {
  const permission = await scheduler.getPermission();
  const { profile } = useProfileStore.getState();
  const active = profile && permission === 'granted' && useReminderSettingsStore.getState().enabled;
  const plan = active ? planFor(profile) : { reminders: [] };
  useReminderStatusStore.setState({ permission, plan });

  await replaceQueue(scheduler, active ? queueFor(plan, profile.language) : []);
  recordNotificationIds(plan);
  useReminderStatusStore.setState({ failed: false });
}

/** Makes the phone's queue match the household as it is when its turn comes. Never rejects. */
export function renewReminders(scheduler: ReminderScheduler): Promise<void> {
  return renewalTurns.runExclusive(() =>
    renew(scheduler).catch(() =>
      useReminderStatusStore.setState({ failed: true, plan: { reminders: [] } }),
    ),
  );
}
