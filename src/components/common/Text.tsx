import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';
import type { ColorName } from '@/theme/palette';
import { type FontSize, fontSizes } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  size?: FontSize;
  color?: ColorName;
  bold?: boolean;
}

export const Text = memo(function Text({
  size = 'body',
  color = 'main',
  bold,
  style,
  ...rest
}: TextProps) {
  const { colors, typeface } = useAppearance();
  const fontSize = fontSizes[size];
  const own = {
    ...(bold ? typeface.bold : typeface.regular),
    color: colors[color],
    fontSize,
    lineHeight: Math.round(fontSize * typeface.leading),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      style={style ? [own, style] : own}
      {...rest}
    />
  );
});
