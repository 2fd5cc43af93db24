import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { useRow } from '@/hooks/useSalon';
import type { PortfolioItem } from '@/types/portfolio';

import { Text } from '../../common/Text';
import { goBack } from '../../layout/goBack';
import { ViewerButton } from './ViewerButton';

interface ViewerHeaderProps {
  item: PortfolioItem;
  counter: string;
  onDelete: () => unknown;
}

export function ViewerHeader({ item, counter, onDelete }: ViewerHeaderProps) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const client = useRow('clients', item.clientId);
  return (
    <View className="flex-row items-center gap-2 px-4 py-2.5">
      <ViewerButton icon="close" label={t('common.close')} onPress={goBack} />
      <View className="flex-1 px-1">
        <Text
          bold
          role="heading"
          size="heading"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {client?.name ?? t('portfolio.title')}
        </Text>
        <Text size="caption" color="neutralFill" maxFontSizeMultiplier={1.4}>
          {`${date(item.date)} · ${counter}`}
        </Text>
      </View>
      <ViewerButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/portfolio/${item.id}/edit`)}
      />
      <ViewerButton icon="trash-can-outline" label={t('common.delete')} onPress={onDelete} />
    </View>
  );
}
