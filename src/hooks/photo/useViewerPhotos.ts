import { useCallback, useState } from 'react';

import { getViewerItems, sidesOf } from '@/rules/portfolio/queries';
import { countRows, findRow } from '@/rules/salon/queries';
import type { Tables } from '@/types/salon';

import { useSalonParts } from '../useSalon';

/** `clientId` is dropped when the item belongs to another client, as it may after an edit. */
function getViewerState(salon: Tables<'portfolio'>, itemId: string, clientId?: string) {
  const item = findRow(salon, 'portfolio', itemId);
  const filterId = item?.clientId === clientId ? clientId : undefined;
  const items = item ? getViewerItems(salon, item, filterId) : [];
  const photos = items.flatMap(sidesOf);
  return {
    salon,
    itemId,
    clientId: filterId,
    photos,
    // The last photo of an item is its after photo.
    index: photos.map((photo) => photo.item.id).lastIndexOf(itemId),
    itemNumber: items.findIndex(({ id }) => id === itemId) + 1,
    itemCount: filterId ? items.length : countRows(salon.portfolio),
  };
}

/** Holds the photos that the viewer pages through. `revision` changes when their indexes do. */
export function useViewerPhotos(initialItemId: string, clientId: string | undefined) {
  const salon = useSalonParts('portfolio');
  const [state, setState] = useState(() => getViewerState(salon, initialItemId, clientId));
  const [revision, setRevision] = useState(0);

  // An edit can reorder the items or remove a photo. The viewer stays on the same item.
  if (state.salon !== salon) {
    setState(getViewerState(salon, state.itemId, state.clientId));
    setRevision(revision + 1);
  }

  // Must not close over `state`: the gallery keeps the first callback that it is given.
  const setIndex = useCallback((index: number) => {
    setState((current) => {
      const photo = current.photos[index];
      if (!photo) return current;
      return { ...getViewerState(current.salon, photo.item.id, current.clientId), index };
    });
  }, []);

  return { ...state, revision, setIndex };
}
