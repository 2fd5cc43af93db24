import { addListener } from '@reduxjs/toolkit';

import type { AppDispatch, AppState } from './createStore';

export const addAppListener = addListener.withTypes<AppState, AppDispatch>();
