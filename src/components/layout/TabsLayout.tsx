import { Tabs } from 'expo-router/js-tabs';

import { NotchedTabBar } from './NotchedTabBar';
import { SpeedDial } from './SpeedDial';
import { TABS } from './tabs';

export function TabsLayout() {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={({ state, navigation }) => (
          <NotchedTabBar
            activeRoute={state.routes[state.index]?.name}
            onSelect={(route) => navigation.navigate(route)}
          />
        )}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
      <SpeedDial />
    </>
  );
}
