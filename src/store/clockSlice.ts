import { createAction, createReducer } from '@reduxjs/toolkit';

import type { LocalTime } from '@/types/primitives';

export const clockTicked = createAction<LocalTime>('clock/ticked');

export const createClockReducer = (launchedAt: LocalTime) =>
  createReducer(launchedAt, (builder) => builder.addCase(clockTicked, (_, tick) => tick.payload));
