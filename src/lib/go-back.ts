import { router } from 'expo-router';

/** Leaves the current screen. One that was opened by a link has only the Library to return to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
