import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { track, trackActions } from '@/store/analytics';

import { useAppDispatch } from '../useStore';

export function useAnalytics(): void {
  const dispatch = useAppDispatch();
  // Segments are the route's file names, such as `[id]`, and never the values in them.
  const names: string[] = useSegments();
  const route = `/${names.filter((name) => !name.startsWith('(')).join('/')}`;

  useEffect(() => dispatch(trackActions()), [dispatch]);
  useEffect(() => void dispatch(track({ name: 'screen_view', route })), [dispatch, route]);
}
