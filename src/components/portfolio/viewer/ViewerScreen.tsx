import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { useReel } from '@/hooks/photo/useReel';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { deletePortfolioItem, restorePortfolioItem } from '@/rules/portfolio/items';

import { goBack } from '../../layout/goBack';
import { MissingScreen } from '../../layout/MissingScreen';
import { ReelControls } from './ReelControls';
import { ViewerActions } from './ViewerActions';
import { ViewerHeader } from './ViewerHeader';
import { ZoomPager } from './ZoomPager';

/** With a client, swiping stays among her photos. */
export function ViewerScreen({ id, clientId }: { id: string; clientId?: string }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { confirm, showSuccess } = useFeedback();
  const perform = usePerform();
  const isFocused = useIsFocused();
  const pager = useRef<GalleryRefType>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const { photos, index, edition, turnTo } = useReel(id, clientId);
  const photo = photos[index];
  if (!photo) return isLeaving ? <View className="flex-1 bg-black" /> : <MissingScreen />;
  const { item } = photo;

  async function remove() {
    const isSure = await confirm({
      title: t(
        item.beforeUri && item.afterUri ? 'portfolio.delete.pair' : 'portfolio.delete.single',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isSure) return;
    setIsLeaving(true);
    await perform(deletePortfolioItem, item.id);
    const undo = { label: t('common.undo'), onPress: () => perform(restorePortfolioItem, item) };
    showSuccess(t('portfolio.delete.done'), undo);
    goBack();
  }

  function show(position: number) {
    pager.current?.setIndex(position);
    turnTo(position);
  }

  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ViewerHeader item={item} onDelete={remove} />
      <ZoomPager
        key={edition}
        ref={pager}
        photos={photos}
        initialIndex={index}
        onIndexChange={turnTo}
      />
      <View className="gap-3 px-4 py-3">
        <ReelControls photos={photos} index={index} onShow={show} />
        <ViewerActions photo={photo} />
      </View>
    </View>
  );
}
