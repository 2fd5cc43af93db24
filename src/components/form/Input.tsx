import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { type ReactNode, type Ref, use, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';
import { fontSizes } from '@/theme/tokens';

import { IsInSheetContext } from '../common/sheetContext';

export interface InputProps extends Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export const inputBox = (border = 'border-line') =>
  clsx('min-h-12 flex-row items-center gap-2 rounded-row border-1.5 bg-card px-3', border);

export function Input({ leading, trailing, isInvalid, onFocus, onBlur, ...rest }: InputProps) {
  const { colors, typeface, scheme } = useAppearance();
  const [hasFocus, setHasFocus] = useState(false);
  // The sheet's own input lifts it over the keyboard. In a browser it throws on blur.
  const liftsSheet = use(IsInSheetContext) && Platform.OS !== 'web';
  const Control = liftsSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const focusBorder = hasFocus ? 'border-gold-fill' : undefined;
  return (
    <View className={inputBox(isInvalid ? 'border-danger-fill' : focusBorder)}>
      {leading}
      <Control
        placeholderTextColor={colors.muted}
        cursorColor={colors.gold}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...rest}
        style={[
          styles.text,
          rest.multiline && styles.tall,
          typeface.regular,
          { color: colors.main, textAlign: rest.textAlign },
        ]}
        onFocus={(event) => {
          setHasFocus(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setHasFocus(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: fontSizes.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
