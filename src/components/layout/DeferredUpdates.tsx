import { type ReactNode, useMemo } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/hooks/useStore';
import type { AppStore } from '@/store/createStore';

/** Long enough for a slow phone to finish rendering the focused screen. */
const DEFER_MS = 1000;

interface ScreenNavigation {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): () => void;
}

function createDeferredStore(store: AppStore, navigation: ScreenNavigation): AppStore {
  function subscribe(listener: () => void) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removeFocusListener = navigation.addListener('focus', listener);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      if (navigation.isFocused()) listener();
      else timer = setTimeout(listener, DEFER_MS);
    });
    return () => {
      clearTimeout(timer);
      removeFocusListener();
      unsubscribe();
    };
  }
  return { ...store, subscribe };
}

interface DeferredUpdatesProps {
  navigation: ScreenNavigation;
  children: ReactNode;
}

/** Delays store notifications to an unfocused screen, so that the focused one paints first. */
export function DeferredUpdates({ navigation, children }: DeferredUpdatesProps) {
  const store = useAppStore();
  const deferredStore = useMemo(() => createDeferredStore(store, navigation), [store, navigation]);
  return <Provider store={deferredStore}>{children}</Provider>;
}
