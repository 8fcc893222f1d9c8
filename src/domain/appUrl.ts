export const APP_SCHEME = 'paydaycat';

/** Returns the link that opens the route `path`, which starts with a slash, from outside the app. */
export function createAppUrl(path: string): string {
  return `${APP_SCHEME}://${path}`;
}
