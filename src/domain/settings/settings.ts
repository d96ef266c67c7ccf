import * as v from 'valibot';

import { TimestampSchema } from '../commonSchemas';
import { SLOTS, TEXTURES, WaitSecSchema } from '../products/product';

const ReminderSchema = v.object({
  isEnabled: v.boolean(),
  hour: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(23)),
  minute: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(59)),
});

export type Reminder = v.InferOutput<typeof ReminderSchema>;

export const SettingsSchema = v.object({
  waitSecByTexture: v.object(v.entriesFromList(TEXTURES, WaitSecSchema)),
  areNotificationsEnabled: v.boolean(),
  reminders: v.object(v.entriesFromList(SLOTS, ReminderSchema)),
  lastBackupAt: v.optional(TimestampSchema),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  waitSecByTexture: { water: 30, gel: 45, serum: 60, lotion: 60, cream: 120, balm: 120, oil: 300 },
  areNotificationsEnabled: true,
  reminders: {
    am: { isEnabled: false, hour: 7, minute: 30 },
    pm: { isEnabled: false, hour: 21, minute: 30 },
  },
};
