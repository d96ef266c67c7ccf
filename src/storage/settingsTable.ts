import * as v from 'valibot';

import { DEFAULT_SETTINGS, type Settings, SettingsSchema } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { readRecordList, writeRecordList } from './recordList';
import type { GenerationKeys } from './storageKeys';

// The settings are a list of one record, so that unreadable settings survive the next write.

export interface StoredSettings {
  settings: Settings;
  unreadableRecordCount: number;
}

export async function readSettings(
  storage: KeyValueStorage,
  keys: GenerationKeys,
): Promise<StoredSettings> {
  const { records, unreadableItems } = await readRecordList(storage, keys.settings, SettingsSchema);
  return {
    settings: records[0] ?? DEFAULT_SETTINGS,
    unreadableRecordCount: unreadableItems.length,
  };
}

export async function updateSettings(
  storage: KeyValueStorage,
  keys: GenerationKeys,
  getChanges: (current: Settings) => Partial<Settings>,
): Promise<Settings> {
  const list = await readRecordList(storage, keys.settings, SettingsSchema);
  const current = list.records[0] ?? DEFAULT_SETTINGS;
  const settings = v.parse(SettingsSchema, { ...current, ...getChanges(current) });
  await writeRecordList(storage, keys.settings, { ...list, records: [settings] });
  return settings;
}
