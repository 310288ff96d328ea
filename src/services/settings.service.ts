import { selectSettings, upsertSetting } from '../database/settings';
import type { EventBus } from '../types/events';
import type { Settings } from '../types/settings';
import type { Database } from '../types/sql';

interface Dependencies {
  database: Database;
  events: EventBus;
}

export type SettingsService = ReturnType<typeof createSettingsService>;

export function createSettingsService({ database, events }: Dependencies) {
  function getSettings(): Promise<Settings> {
    return selectSettings(database);
  }

  async function setSetting<Name extends keyof Settings>(
    name: Name,
    value: Settings[Name],
  ): Promise<void> {
    await upsertSetting(database, name, value);
    events.publish('settings');
  }

  return { getSettings, setSetting };
}
