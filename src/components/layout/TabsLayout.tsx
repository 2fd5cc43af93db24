import { Tabs } from 'expo-router/js-tabs';

import { useIdleWork } from '@/hooks/useIdleWork';

import { CalendarDayProvider } from '../calendar/CalendarDayProvider';
import { DeferredUpdates } from './DeferredUpdates';
import { NotchedTabBar } from './NotchedTabBar';
import { SpeedDial } from './SpeedDial';
import { TABS } from './tabs';

/** Mounts one tab in each idle period after launch, so that its first tap only has to show it. */
function TabPreloader({ preloadRoute }: { preloadRoute: (route: string) => void }) {
  useIdleWork(function* () {
    for (const { route } of TABS) yield preloadRoute(route);
  }, 0);
  return null;
}

export function TabsLayout() {
  return (
    <CalendarDayProvider>
      <Tabs
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={({ navigation, children }) => (
          <DeferredUpdates navigation={navigation}>{children}</DeferredUpdates>
        )}
        tabBar={({ state, navigation }) => (
          <>
            <TabPreloader preloadRoute={navigation.preload} />
            <NotchedTabBar
              activeRoute={state.routes[state.index]?.name}
              onSelect={(route) => navigation.navigate(route)}
            />
          </>
        )}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
      <SpeedDial />
    </CalendarDayProvider>
  );
}
