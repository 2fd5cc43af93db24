import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useClockTicks } from '@/hooks/useClock';
import { useSetting } from '@/hooks/useSalon';
import { useAppSelector } from '@/hooks/useStore';

import { Housekeeping } from './Housekeeping';

/** Decides which part of the app she may be in: her salon, onboarding or recovery. */
export function RootStack() {
  const isOpen = useAppSelector((state) => state.storage.phase === 'open');
  const isOnboarded = useSetting('onboardedAt') !== undefined;
  useClockTicks();
  useEffect(hideSplashScreen, []);
  return (
    <>
      {isOpen && isOnboarded && <Housekeeping />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOpen && isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(screens)" />
        </Stack.Protected>
        <Stack.Protected guard={isOpen && !isOnboarded}>
          <Stack.Screen name="(onboarding)/welcome" />
        </Stack.Protected>
        <Stack.Protected guard={!isOpen}>
          <Stack.Screen name="(rescue)/recovery" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
