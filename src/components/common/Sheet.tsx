import { type BottomSheetBackgroundProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { durations, GUTTER } from '@/theme/tokens';

import { SheetBody, type SheetLayout } from './SheetBody';
import { IsInSheetContext } from './sheetContext';
import { SheetContainer } from './SheetProvider';

interface SheetProps {
  title: string;
  onClose: () => void;
  layout?: SheetLayout;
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
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => handlers.current?.onClose()}
    >
      <IsInSheetContext value>
        <SheetBody title={title} layout={layout} footer={footer} onRequestClose={askToClose}>
          {children}
        </SheetBody>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
