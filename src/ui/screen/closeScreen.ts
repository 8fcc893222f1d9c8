import { router } from 'expo-router';

/** Goes back, or to the calendar when a link opened the screen with no history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
