import { omit } from 'es-toolkit';
import { z } from 'zod';

const STORAGE_KEY = 'previewOptions';

const previewOptionsSchema = z.object({
  /** An ISO date and time for the clock to start at. Empty for the real time. */
  now: z.string().catch(''),
  language: z.enum(['ko', 'en']).catch(() => (navigator.language.startsWith('ko') ? 'ko' : 'en')),
  theme: z
    .enum(['light', 'dark'])
    .catch(() => (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light')),
  textSize: z.enum(['default', 'large']).catch('default'),
  calendarPermission: z.enum(['undetermined', 'granted', 'denied']).catch('undetermined'),
  /** `unreadable` fails every read of the device's calendars, and `workRemoved` leaves out the Work calendar. */
  calendars: z.enum(['working', 'unreadable', 'workRemoved']).catch('working'),
  notificationPermission: z.enum(['granted', 'denied']).catch('granted'),
  /** `full` fails every commit, and `unreadable` fails every statement. */
  storage: z.enum(['working', 'full', 'unreadable']).catch('working'),
  /** Replaces the stored data once. */
  data: z.enum(['empty', 'sample', 'crowded']).optional().catch(undefined),
  view: z.enum(['app', 'widgets']).catch('app'),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Reads the options from the URL, removes them from it, and keeps the device's state for the next reload. */
export function consumePreviewOptions(): PreviewOptions {
  const url = new URL(location.href);
  const options = previewOptionsSchema.parse({
    ...readStoredOptions(),
    ...Object.fromEntries(url.searchParams),
  });
  storePreviewOptions(omit(options, ['data', 'view']));

  for (const name of Object.keys(omit(previewOptionsSchema.shape, ['view']))) url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return options;
}

export function storePreviewOptions(changes: Partial<PreviewOptions>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readStoredOptions(), ...changes }));
}

function readStoredOptions(): object {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}
