import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';
import { usePress } from '@/hooks/usePress';

import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { IconWell } from '../../common/IconWell';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

const ICONS = {
  file: { icon: 'file-table-outline', tone: 'success' },
  contacts: { icon: 'contacts-outline', tone: 'info' },
  paste: { icon: 'clipboard-text-outline', tone: 'gold' },
} as const;

interface SourceTileProps {
  source: keyof typeof ICONS;
  onPress: () => unknown;
}

export function SourceTile({ source, onPress }: SourceTileProps) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { press, isBusy } = usePress(onPress);
  return (
    <Touchable aria-busy={isBusy} onPress={press}>
      <Card className="flex-row items-center gap-3">
        <IconWell {...ICONS[source]} size={44} />
        <View className="flex-1">
          <Text bold>{t(`importer.source.${source}.title`)}</Text>
          <Text size="caption" color="muted">
            {t(`importer.source.${source}.detail`)}
          </Text>
        </View>
        <View aria-hidden>
          {isBusy ? <ActivityIndicator color={colors.muted} /> : <Icon name="chevron-right" />}
        </View>
      </Card>
    </Touchable>
  );
}
