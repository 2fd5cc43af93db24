import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GUTTER } from '@/theme/tokens';

import { useBottomInset } from '../form/useBottomInset';
import { useScrollToFocusedInput } from '../form/useScrollToFocusedInput';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * `fit` is as high as its content. `tall` scrolls above a fixed footer. `list` is as tall, and
 * leaves scrolling and padding to its children.
 */
export type SheetLayout = 'fit' | 'tall' | 'list';

interface SheetBodyProps {
  title: string;
  layout: SheetLayout;
  footer?: ReactNode;
  onRequestClose: () => unknown;
  children: ReactNode;
}

export function SheetBody({ title, layout, footer, onRequestClose, children }: SheetBodyProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + GUTTER;
  // The footer of a `fit` sheet scrolls, so it shows as much as possible below the focused input.
  const scrollProps = useScrollToFocusedInput(layout === 'fit' ? Infinity : undefined);
  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: onRequestClose,
  } as const;
  const heading = (
    <View className="flex-row items-center pb-1 pl-4 pr-1.5">
      <Text
        bold
        size="subtitle"
        role="heading"
        className="flex-1 py-2"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onRequestClose} />
    </View>
  );

  if (layout === 'fit') {
    return (
      <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
        <View {...dialogProps}>
          {heading}
          <View className="gap-4 px-4" style={{ paddingBottom }}>
            {children}
            {footer}
          </View>
        </View>
      </BottomSheetScrollView>
    );
  }
  return (
    <View {...dialogProps} className="flex-1" style={{ paddingBottom }}>
      {heading}
      {layout === 'list' ? (
        <View className="flex-1">{children}</View>
      ) : (
        <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-4 pb-4">{children}</View>
        </BottomSheetScrollView>
      )}
      {footer && <View className="gap-2 border-t border-line px-4 pt-3">{footer}</View>}
    </View>
  );
}
