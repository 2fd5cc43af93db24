import { useEffect, useState } from 'react';

import { photoPath, thumbnailPath } from '@/rules/photoFiles';

import { useServices } from '../useServices';

export type PhotoSize = 'thumbnail' | 'full';

/** Undefined until the address is known, and for a file that is gone. */
export function usePhotoUri(name: string | undefined, size: PhotoSize): string | undefined {
  const { files } = useServices();
  const path = name && (size === 'full' ? photoPath(name) : thumbnailPath(name));
  const [found, setFound] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    if (!path) return;
    let isWanted = true;
    files.uriOf(path).then(
      (uri) => isWanted && setFound({ path, uri }),
      () => undefined,
    );
    return () => {
      isWanted = false;
    };
  }, [files, path]);

  return found?.path === path ? found?.uri : undefined;
}
