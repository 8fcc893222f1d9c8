export { ErrorBoundary } from '../features/shell/ErrorBoundary';
export { RootLayout as default } from '../features/shell/RootLayout';

/** Puts the tabs under a screen that a link opens from a cold start, so that its back button works. */
export const unstable_settings = { anchor: '(tabs)' };
