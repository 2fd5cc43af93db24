import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { emptySalon } from '@/rules/salon/document';
import { defaultSettings } from '@/rules/settings/defaults';
import type { Services } from '@/services';

import { createClockReducer } from './clockSlice';
import { createSalonRepository, type SalonRepository } from './persistence/repository';
import { createSalonReducer } from './salonSlice';
import { storageSlice } from './storageSlice';

type ThunkExtra = Services & { repository: SalonRepository };

export function createStore(services: Services) {
  const extraArgument: ThunkExtra = {
    ...services,
    repository: createSalonRepository(services.storage),
  };
  return configureStore({
    reducer: {
      salon: createSalonReducer(emptySalon(defaultSettings(services.device))),
      storage: storageSlice.reducer,
      now: createClockReducer(services.clock.now()),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks would walk her whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  ThunkExtra,
  UnknownAction
>;
