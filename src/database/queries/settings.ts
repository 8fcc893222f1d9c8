import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Database } from '../database';
import { settings } from '../schema';

export function getSettings(database: Database): Settings {
  const rows = database.select().from(settings).all();
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  };
}
