import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WORDMARK_FONT } from '@/theme/fonts';

import { Logo } from './Logo';
import { Text } from './Text';

export function Wordmark({ caption }: { caption: string }) {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <Logo size={84} />
      <Text
        role="heading"
        size="brand"
        className="px-2"
        style={WORDMARK_FONT}
        allowFontScaling={false}
      >
        {t('common.appName')}
      </Text>
      <Text size="label" color="muted" className="text-center">
        {caption}
      </Text>
    </View>
  );
}
