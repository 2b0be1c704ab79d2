import { z } from 'zod';

import { type ReminderSetting, reminderSettingSchema } from '@/shared/domain/reminders';
import type { StreamId } from '@/shared/domain/streams';

import { createStoredStore } from '../storage';

/** `enabled` is the master switch. A stream keeps its setting while it has no dates. */
export const useReminderSettingsStore = createStoredStore({
  name: 'reminders',
  schema: z.object({ enabled: z.boolean(), settings: z.array(reminderSettingSchema) }),
  initial: { enabled: true, settings: [] },
});

export function switchReminders(enabled: boolean): void {
  useReminderSettingsStore.setState({ enabled });
}

export function changeReminderSetting(
  streamId: StreamId,
  changes: Partial<Omit<ReminderSetting, 'streamId'>>,
): void {
  useReminderSettingsStore.setState(({ settings }) => {
    const byStream = new Map(settings.map((setting) => [setting.streamId, setting]));
    const current = byStream.get(streamId) ?? { streamId, enabled: true, notificationIds: [] };
    return { settings: [...byStream.set(streamId, { ...current, ...changes }).values()] };
  });
}
