import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { freeCreditOf } from '@/rules/ledger/balance';
import type { Client } from '@/types/client';

import { IconWell } from '../common/IconWell';
import { Text } from '../common/Text';

export function BalanceTotal({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const held = client.balance - useSalon((salon) => freeCreditOf(salon, client.id));
  const [title, total] = [t('ledger.balance.title'), money(client.balance)];
  return (
    <View className="flex-row items-center gap-3 p-3.5">
      <IconWell icon="wallet-outline" size={44} />
      <View className="flex-1">
        <View accessible role="group" aria-label={`${title} ${total}`}>
          <Text size="caption" color="muted">
            {title}
          </Text>
          <Text bold size="title">
            {total}
          </Text>
        </View>
        {held > 0 && (
          <Text size="caption" color="muted">
            {t('ledger.balance.held', { amount: money(held) })}
          </Text>
        )}
      </View>
    </View>
  );
}
