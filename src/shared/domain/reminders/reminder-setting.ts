import { z } from 'zod';

import { STREAM_IDS, type StreamId } from '../streams';

export const reminderSettingSchema = z.object({
  streamId: z.enum(STREAM_IDS),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
});

export type ReminderSetting = z.infer<typeof reminderSettingSchema>;

/** A stream without a setting is new, and has its reminder on. */
export function isReminded(streamId: StreamId, settings: readonly ReminderSetting[]): boolean {
  return settings.find((setting) => setting.streamId === streamId)?.enabled ?? true;
}
