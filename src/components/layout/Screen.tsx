import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabClearance } from '@/hooks/useLayout';
import type { Tone } from '@/theme/palette';
import { GUTTER } from '@/theme/tokens';

import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconWell } from '../common/IconWell';
import { useScrollToFocusedInput } from '../form/useScrollToFocusedInput';
import { goBack } from './goBack';
import { Header, type HeaderProps } from './Header';

interface BodyProps {
  /** Turn off when the content is a list that scrolls, and pads, itself. */
  scrolls?: boolean;
  children: ReactNode;
}

function Body({ scrolls = true, paddingBottom, children }: BodyProps & { paddingBottom: number }) {
  const scrollProps = useScrollToFocusedInput();
  if (!scrolls) return <View className="flex-1">{children}</View>;
  return (
    <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View className="gap-4 px-4 pt-4" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** One of the five tabs. */
export function TabScreen({ scrolls, children, ...header }: HeaderProps & BodyProps) {
  return (
    <View className="flex-1 bg-screen">
      <Header {...header} />
      <Body scrolls={scrolls} paddingBottom={useTabClearance()}>
        {children}
      </Body>
    </View>
  );
}

interface ScreenProps extends Omit<HeaderProps, 'leading'>, BodyProps {
  icon?: IconName;
  tone?: Tone;
  /** The main action, kept within thumb's reach and above the keyboard. */
  footer?: ReactNode;
}

/** A screen pushed over the tabs. */
export function Screen({ icon, tone, footer, scrolls, children, ...header }: ScreenProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const leading = (
    <>
      <IconButton icon="chevron-left" tone="neutral" label={t('common.back')} onPress={goBack} />
      {icon && <IconWell icon={icon} tone={tone} size={34} />}
    </>
  );
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // Lets the keyboard cover the footer's safe-area padding.
      keyboardVerticalOffset={footer ? -bottom : 0}
      className="flex-1 bg-screen"
    >
      <Header {...header} leading={leading} />
      <Body scrolls={scrolls} paddingBottom={GUTTER + (footer ? 0 : bottom)}>
        {children}
      </Body>
      {footer && (
        <View className="border-t border-line bg-header" style={{ paddingBottom: bottom }}>
          <View className="gap-2 px-4 py-3">{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
