import { useState } from 'react';

import { reelAround } from '@/rules/portfolio/queries';
import type { Tables } from '@/types/salon';

import { useSalonParts } from '../useSalon';

/** The photos that the viewer pages through, and which of them is showing. */
export function useReel(openedId: string, clientId: string | undefined) {
  const salon = useSalonParts('portfolio');

  function wind(from: Tables<'portfolio'>, id: string, edition: number) {
    const photos = reelAround(from, id, clientId);
    // An item opens on its finished nails, which come last.
    return { from, edition, photos, index: photos.map(({ item }) => item.id).lastIndexOf(id) };
  }

  const [reel, setReel] = useState(() => wind(salon, openedId, 0));
  // An edit may move the item among the others or take a photo from it. She stays on that item.
  if (reel.from !== salon)
    setReel(wind(salon, reel.photos[reel.index]?.item.id ?? openedId, reel.edition + 1));

  return { ...reel, turnTo: (index: number) => setReel((shown) => ({ ...shown, index })) };
}
