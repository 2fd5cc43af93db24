import './theme/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesProvider } from './components/layout/ServicesProvider';
import type { Services } from './services';

const routes = require.context('../app');

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(function Topcoat() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  });
}
