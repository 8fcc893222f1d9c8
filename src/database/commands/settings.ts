import type { Settings } from '../../domain/settings';
import type { CommandContext } from '../database';
import { settings } from '../schema';

export function updateSettings({ database }: CommandContext, changes: Partial<Settings>): void {
  for (const [key, setting] of Object.entries(changes)) {
    const value = JSON.stringify(setting);
    database
      .insert(settings)
      .values({ key, value })
      .onConflictDoUpdate({ target: settings.key, set: { value } })
      .run();
  }
}
