import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { Client } from '@/types/client';

import { ActionWell } from '../../common/ActionWell';
import { TopUpSheet } from '../../ledger/TopUpSheet';
import { MessageSheet } from '../../message/MessageSheet';

export function ClientActions({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { device, sharing } = useServices();
  const { showError } = useFeedback();
  const [sheet, setSheet] = useState<'message' | 'topUp'>();
  const close = () => setSheet(undefined);
  const edit = () => router.push(`/client/${client.id}/edit`);

  async function call() {
    const { phone } = client;
    if (!phone)
      return showError(t('clients.page.noPhone'), { label: t('common.add'), onPress: edit });
    if (await device.call(phone)) return;
    showError(t('clients.page.notCalled'), {
      label: t('clients.page.copyNumber'),
      onPress: () => sharing.copyText(phone),
    });
  }

  return (
    <View className="flex-row">
      <ActionWell
        icon="phone-outline"
        tone="success"
        label={t('clients.page.call')}
        onPress={call}
      />
      <ActionWell
        icon="message-text-outline"
        tone="info"
        label={t('messages.action')}
        onPress={() => setSheet('message')}
      />
      <ActionWell
        icon="wallet-plus-outline"
        label={t('clients.page.topUp')}
        onPress={() => setSheet('topUp')}
      />
      <ActionWell icon="pencil-outline" tone="neutral" label={t('common.edit')} onPress={edit} />
      {sheet === 'message' && <MessageSheet client={client} onClose={close} />}
      {sheet === 'topUp' && <TopUpSheet client={client} onClose={close} />}
    </View>
  );
}
