import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services';
import { createStore } from '@/store/createStore';
import { openSalon } from '@/store/salonThunks';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services, and a store opened on them. */
export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const [store] = useState(() => createStore(services));
  useEffect(() => void store.dispatch(openSalon()), [store]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
