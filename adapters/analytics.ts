import type { Analytics } from '@/services/analytics';

import type { UsageEvent } from '../contract/events';
import { buildSettings } from './buildSettings';
import { endpoint, postJson } from './http';

/** Sends no session token, so an event cannot be tied to an account. With no server it sends nothing. */
export const createAnalytics = (apiUrl = buildSettings().apiUrl): Analytics => ({
  async send(event: UsageEvent) {
    if (apiUrl) await fetch(endpoint(apiUrl, '/events'), postJson({ events: [event] }));
  },
});
