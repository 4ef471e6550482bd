import { useRouter } from 'expo-router';

import { useSession } from './use-session';

const FIRST_SCREENS = {
  loading: '/',
  signed_out: '/',
  needs_profile: '/profile',
  signed_in: '/home',
} as const;

/** A screen opened by a link or a reload has nothing behind it, and leads to the first screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  const { status } = useSession();
  return () => (router.canGoBack() ? router.back() : router.replace(FIRST_SCREENS[status]));
}
