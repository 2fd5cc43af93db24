import type { Salon } from '@/types/salon';

import { applyChanges, updateRow } from '../salon/changes';
import { allRows } from '../salon/queries';

export function renamePhotos(salon: Salon, newNames: ReadonlyMap<string, string>): Salon {
  if (newNames.size === 0) return salon;
  const renamed = (name: string | undefined) => name && (newNames.get(name) ?? name);
  return applyChanges(salon, [
    ...allRows(salon.clients).map((client) =>
      updateRow('clients', client, { photoUri: renamed(client.photoUri) }),
    ),
    ...allRows(salon.portfolio).map((item) =>
      updateRow('portfolio', item, {
        beforeUri: renamed(item.beforeUri),
        afterUri: renamed(item.afterUri),
      }),
    ),
  ]);
}
