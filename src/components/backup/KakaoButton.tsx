import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';
import { usePress } from '@/hooks/usePress';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** In Kakao's own yellow, the same in both themes. */
export function KakaoButton({ onPress }: { onPress: () => unknown }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { press, isBusy } = usePress(onPress);
  return (
    <Touchable
      aria-label={t('cloud.signIn')}
      aria-busy={isBusy}
      className="min-h-12 flex-row items-center justify-center gap-2 rounded-row bg-kakao px-4 py-2"
      onPress={press}
    >
      <View aria-hidden>
        {isBusy ? <ActivityIndicator color={colors.black} /> : <Icon name="chat" color="black" />}
      </View>
      <Text bold size="heading" color="onKakao" className="shrink text-center">
        {t('cloud.signIn')}
      </Text>
    </Touchable>
  );
}
