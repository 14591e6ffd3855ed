import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back, or to the start screen when a link opened this one. */
export function useGoBack() {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
