import { createAction } from '@reduxjs/toolkit';

/** Carries only the kind of error, because a message may quote what she typed. */
export const faultOccurred = createAction('app/faultOccurred', (error: unknown) => ({
  payload: error instanceof Error ? error.name : 'Unknown',
}));
