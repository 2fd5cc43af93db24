import { useTranslation } from 'react-i18next';

import { photoPath } from '@/rules/photoFiles';
import { isNotForPosting } from '@/rules/portfolio/queries';
import { findRow } from '@/rules/salon/queries';
import type { FilePath } from '@/services/files';
import { exportPath } from '@/store/shareThunks';
import type { PortfolioItem } from '@/types/portfolio';

import { useFeedback } from '../useFeedback';
import { useServices } from '../useServices';
import { useAppStore } from '../useStore';

interface OutgoingPicture {
  /** Where its photos come from, when that is the portfolio. */
  item?: PortfolioItem;
  photoNames: readonly string[];
  /** What the other app is shown, so never a client's name. */
  fileName: string;
  writeTo: (path: FilePath) => Promise<void>;
}

/** Every picture is shared through this hook, so that none skips the do-not-post warning. */
export function usePictureSharing() {
  const { t } = useTranslation();
  const { confirm, showError } = useFeedback();
  const { files, sharing } = useServices();
  const store = useAppStore();

  function confirmSharing(item: PortfolioItem | undefined) {
    const { salon } = store.getState();
    if (!item || !isNotForPosting(salon, item)) return true;
    const name = findRow(salon, 'clients', item.clientId)?.name ?? t('common.deletedClient');
    return confirm({
      title: t('portfolio.doNotPost.label'),
      message: t('portfolio.doNotPost.warning', { name }),
      confirmLabel: t('portfolio.doNotPost.confirm'),
      isDestructive: true,
    });
  }

  return async ({ item, photoNames, fileName, writeTo }: OutgoingPicture) => {
    const sizes = await Promise.all(photoNames.map((name) => files.sizeOf(photoPath(name))));
    if (sizes.includes(undefined)) return showError(t('photos.missing'));
    if (!(await confirmSharing(item))) return;
    const path = exportPath(`${fileName}.jpg`);
    await writeTo(path);
    await sharing.shareFile(path, 'image/jpeg');
  };
}
