import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SERVICE_CATEGORIES } from '@/constants/services';
import { SUPPLIES } from '@/constants/supplies';
import type { ServiceCategory } from '@/types/preset';

import { Chip, ChipRow } from '../common/Chip';
import { Icon } from '../common/Icon';
import { RowGroup } from '../common/Rows';
import { Text } from '../common/Text';
import { Screen } from '../layout/Screen';

function SupplyRow({ item }: { item: (typeof SUPPLIES)[ServiceCategory][number] }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 p-3.5">
      <View className="gap-0.5">
        <Text bold role="heading">
          {t(`supplies.items.${item}.name`)}
        </Text>
        <Text size="label" color="muted">
          {t(`supplies.items.${item}.use`)}
        </Text>
      </View>
      <View className="gap-0.5 rounded-button bg-deep px-3 py-2">
        <View className="flex-row items-center gap-1">
          <Icon name="check-decagram-outline" size={14} color="gold" />
          <Text bold size="caption" color="gold" className="flex-1">
            {t('supplies.lookFor')}
          </Text>
        </View>
        <Text size="label">{t(`supplies.items.${item}.tip`)}</Text>
      </View>
    </View>
  );
}

export function SuppliesScreen() {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<ServiceCategory>('gel');
  return (
    <Screen title={t('supplies.title')} subtitle={t('supplies.subtitle')} icon="toolbox-outline">
      <ChipRow>
        {SERVICE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            selected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      <RowGroup>
        {SUPPLIES[selectedCategory].map((item) => (
          <SupplyRow key={item} item={item} />
        ))}
      </RowGroup>
    </Screen>
  );
}
