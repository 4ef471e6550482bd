import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useSession } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';

const RIDER_SCREENS = [
  '(tabs)',
  'book/index',
  'book/place',
  'book/offers',
  'book/confirm',
  'ride/[id]/index',
  'ride/[id]/van',
  'ride/[id]/rate',
  'ride/[id]/receipt',
  'nearby',
  'cards',
  'paratransit',
  'saved-places',
  'inbox',
  'delete-account',
];

/** A closed screen leads to the first open one here. Screens not listed are open to everyone. */
export function AppStack(): ReactElement {
  const { status } = useSession();
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isStill ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      <Stack.Protected guard={status === 'signed_out'}>
        <Stack.Screen name="index" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed_in'}>
        {RIDER_SCREENS.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signed_out'}>
        <Stack.Screen name="profile" />
      </Stack.Protected>
    </Stack>
  );
}
