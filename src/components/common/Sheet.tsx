import {
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { durations, GUTTER } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheetContext';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /**
   * `fit` is as high as its content. `tall` scrolls above a fixed footer. `list` is as tall, and
   * leaves scrolling and padding to its children.
   */
  layout?: 'fit' | 'tall' | 'list';
  /** Makes closing ask first. */
  isDirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const TALL = ['85%'];
const SLIDE = { duration: durations.reveal };

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-hero border-t border-line bg-sheet" />
);

const Handle = () => <View className="mt-2 h-1 w-10 self-center rounded-full bg-strong-line" />;

/**
 * Open for as long as it is mounted. Its children are drawn at the root of the app, so they see no
 * context of the screen's, and the state of any text field among them must live among them too.
 */
export function Sheet({ title, onClose, layout = 'fit', isDirty, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const isFocused = useIsFocused();
  const modal = useRef<BottomSheetModal>(null);

  async function askToClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  useBackButton(askToClose);

  // Emptied on unmount, when the library still reports the end of its closing animation.
  const handlers = useRef<{ onClose: () => void; askToClose: () => unknown }>(undefined);
  useEffect(() => {
    handlers.current = { onClose, askToClose };
    return () => (handlers.current = undefined);
  });

  useEffect(() => {
    Keyboard.dismiss();
    const sheet = modal.current;
    sheet?.present();
    return () => {
      Keyboard.dismiss();
      sheet?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (!isFocused) handlers.current?.onClose();
  }, [isFocused]);

  const Backdrop = useCallback(
    () => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-scrim"
        onPress={() => handlers.current?.askToClose()}
      />
    ),
    [],
  );

  const paddingBottom = insets.bottom + GUTTER;
  const heading = (
    <View className="flex-row items-center pb-1 pl-4 pr-1.5">
      <Text bold size="subtitle" role="heading" className="flex-1 py-2" numberOfLines={2}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={askToClose} />
    </View>
  );
  const dialog = { role: 'dialog', 'aria-modal': true, 'aria-label': title } as const;

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + GUTTER}
      snapPoints={layout === 'fit' ? undefined : TALL}
      enableDynamicSizing={layout === 'fit'}
      enablePanDownToClose={!isDirty}
      enableContentPanningGesture={layout !== 'list'}
      keyboardBlurBehavior="restore"
      animationConfigs={SLIDE}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => handlers.current?.onClose()}
    >
      <IsInSheetContext value>
        {layout === 'fit' ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View {...dialog} onAccessibilityEscape={askToClose}>
              {heading}
              <View className="gap-4 px-4" style={{ paddingBottom }}>
                {children}
                {footer}
              </View>
            </View>
          </BottomSheetScrollView>
        ) : (
          <View
            {...dialog}
            onAccessibilityEscape={askToClose}
            className="flex-1"
            style={{ paddingBottom }}
          >
            {heading}
            {layout === 'list' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-4 px-4 pb-4">{children}</View>
              </BottomSheetScrollView>
            )}
            {footer && <View className="gap-2 border-t border-line px-4 pt-3">{footer}</View>}
          </View>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
