import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSetting } from '@/hooks/useSalon';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Logo } from '../common/Logo';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SalonNameSheet } from './SalonNameSheet';

export function SalonNameCard() {
  const { t } = useTranslation();
  const salonName = useSetting('salonName');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsEditing(true)}>
        <Card className="flex-row items-center gap-3">
          <Logo size={56} />
          <View className="flex-1">
            <Text bold size="subtitle" numberOfLines={2}>
              {salonName || t('settings.salonName.add')}
            </Text>
            <Text size="caption" color="muted">
              {t('settings.salonName.hint')}
            </Text>
          </View>
          <Icon name="pencil-outline" color="gold" />
        </Card>
      </Touchable>
      {isEditing && <SalonNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
