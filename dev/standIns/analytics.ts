import type { Analytics } from '@/services/analytics';

import { createAnalytics } from '../../adapters/analytics';

/** Prints each event, and passes it on when there is a development server. */
export const createDevAnalytics = (serverUrl: string | undefined): Analytics => ({
  async send(event) {
    console.info('[analytics]', JSON.stringify(event));
    if (serverUrl) await createAnalytics(serverUrl).send(event);
  },
});
