import { IMAGE_DIRECTORY_URI } from './widgetHost';
import { syncWidgets } from '../../src/features/widgets/syncWidgets';
import { getLocalization } from '../../src/i18n/localization';
import type { Services } from '../../src/services/services';
import type { WidgetSnapshot } from '../../src/services/widgetSnapshot';
import { createStore } from '../../src/store/createStore';
import { createFakeWidgets } from '../fakes/widgets';

export interface GalleryState {
  label: string;
  snapshot: WidgetSnapshot | null;
  timestamp: number;
}

export interface GalleryData {
  states: GalleryState[];
  /** PNG bytes by file URI. */
  images: Record<string, Uint8Array>;
}

/** Runs the app's own widget sync on the stored data, and returns each state that a widget can then be in. */
export async function loadGalleryData(
  services: Pick<Services, 'clock' | 'deviceCalendar' | 'generateId' | 'sqlite' | 'system'>,
): Promise<GalleryData> {
  const store = await createStore(services);
  const { settings } = store.state;
  const language = settings.language === 'system' ? services.system.getLanguage() : settings.language;
  const widgets = createFakeWidgets();

  async function createSnapshot(shouldHideWidgetAmounts: boolean): Promise<WidgetSnapshot> {
    const state = { ...store.state, settings: { ...settings, shouldHideWidgetAmounts } };
    await syncWidgets({ ...store, state }, { ...services, widgets }, getLocalization(language));
    return widgets.getSnapshot();
  }

  const snapshot = await createSnapshot(settings.shouldHideWidgetAmounts);
  const hiddenSnapshot = await createSnapshot(true);
  const now = services.clock.getNow();
  return {
    states: [
      { label: 'Now', snapshot, timestamp: now.toMillis() },
      { label: 'Amounts hidden', snapshot: hiddenSnapshot, timestamp: now.toMillis() },
      { label: 'Closed for 1 day', snapshot, timestamp: now.plus({ days: 1 }).toMillis() },
      { label: 'Closed for 14 days', snapshot, timestamp: now.plus({ days: 14 }).toMillis() },
      { label: 'Expired', snapshot, timestamp: snapshot.expiresAt },
      { label: 'No snapshot', snapshot: null, timestamp: now.toMillis() },
    ],
    images: Object.fromEntries(
      [...widgets.images].map(([name, bytes]) => [IMAGE_DIRECTORY_URI + name, bytes]),
    ),
  };
}
