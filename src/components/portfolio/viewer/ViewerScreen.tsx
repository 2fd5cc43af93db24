import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { useViewerPhotos } from '@/hooks/photo/useViewerPhotos';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { deletePortfolioItem, restorePortfolioItem } from '@/rules/portfolio/items';

import { goBack } from '../../layout/goBack';
import { MissingScreen } from '../../layout/MissingScreen';
import { PagerControls } from './PagerControls';
import { ViewerActions } from './ViewerActions';
import { ViewerHeader } from './ViewerHeader';
import { ZoomPager } from './ZoomPager';

/** With `clientId`, paging is limited to that client's photos. */
export function ViewerScreen({ id, clientId }: { id: string; clientId?: string }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { confirm, showSuccess } = useFeedback();
  const perform = usePerform();
  const isFocused = useIsFocused();
  const pager = useRef<GalleryRefType>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const { photos, index, revision, itemNumber, itemCount, setIndex } = useViewerPhotos(
    id,
    clientId,
  );
  const photo = photos[index];
  if (!photo) return isLeaving ? <View className="flex-1 bg-black" /> : <MissingScreen />;
  const { item } = photo;

  async function deleteItem() {
    const isConfirmed = await confirm({
      title: t(
        item.beforeUri && item.afterUri ? 'portfolio.delete.pair' : 'portfolio.delete.single',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLeaving(true);
    await perform(deletePortfolioItem, item.id);
    const undo = { label: t('common.undo'), onPress: () => perform(restorePortfolioItem, item) };
    showSuccess(t('portfolio.delete.done'), undo);
    goBack();
  }

  function showPhoto(photoIndex: number) {
    pager.current?.setIndex(photoIndex);
    setIndex(photoIndex);
  }

  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ViewerHeader item={item} counter={`${itemNumber} / ${itemCount}`} onDelete={deleteItem} />
      <ZoomPager
        key={revision}
        ref={pager}
        photos={photos}
        initialIndex={index}
        onIndexChange={setIndex}
      />
      <View className="gap-3 px-4 py-3">
        <PagerControls photos={photos} index={index} onShow={showPhoto} />
        <ViewerActions photo={photo} />
      </View>
    </View>
  );
}
